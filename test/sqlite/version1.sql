-- A version 1 database from America/Chicago, with a row in every table. Never edit it: it stands
-- for the files on installed phones.
pragma user_version = 1;

CREATE TABLE "local_storage" ("key" varchar(16) primary key not null, "value" text not null);
CREATE INDEX "local_storage_key_index" on "local_storage" ("key");
INSERT INTO "local_storage" VALUES ('resetAtMs', '1799000000000');

CREATE TABLE "settings" ("id" primary key, "_changed", "_status", "age", "deepSleepGoalMin", "units", "nudgesEnabled", "lastNudgeAtMs", "weeklyEnabled", "weeklyDay", "weeklyHour", "healthAccessRequested", "onboardingCompleted", "installId");
CREATE INDEX "settings__status" on "settings" ("_status");
INSERT INTO "settings" VALUES ('current', '', 'created', 35, 90, 'ml', 1, 1799415000000, 1, 0, 18, 1, 1, 'ad13bb42-a39f-4c21-80f9-42a01e8b16d2');

CREATE TABLE "sync_state" ("id" primary key, "_changed", "_status", "lastSyncAtMs", "oldestImportedDate", "recentTypes", "isHealthReadable", "newestImportedHrvAtMs");
CREATE INDEX "sync_state__status" on "sync_state" ("_status");
INSERT INTO "sync_state" VALUES ('current', '', 'created', 1799415000000, '2025-12-05', '["hrv","sleep"]', 1, 1799398800000);

CREATE TABLE "retention_state" ("id" primary key, "_changed", "_status", "lastRunDate", "trustedDate");
CREATE INDEX "retention_state__status" on "retention_state" ("_status");
INSERT INTO "retention_state" VALUES ('current', '', 'created', '2027-01-08', '2027-01-08');

CREATE TABLE "date_starts" ("id" primary key, "_changed", "_status", "date", "startMs");
CREATE INDEX "date_starts_date" on "date_starts" ("date");
CREATE INDEX "date_starts__status" on "date_starts" ("_status");
INSERT INTO "date_starts" VALUES ('2027-01-08', '', 'created', '2027-01-08', 1799388000000);

CREATE TABLE "stress_samples" ("id" primary key, "_changed", "_status", "date", "atMs", "hrvMs", "restingHr", "stress", "hrvPoints", "restingHrPoints");
CREATE INDEX "stress_samples_date" on "stress_samples" ("date");
CREATE INDEX "stress_samples_atMs" on "stress_samples" ("atMs");
CREATE INDEX "stress_samples__status" on "stress_samples" ("_status");
INSERT INTO "stress_samples" VALUES ('1799398800000_0_45_watch', '', 'created', '2027-01-08', 1799398800000, 45, NULL, 50, 0, 0);
INSERT INTO "stress_samples" VALUES ('1799414400000_0_9_watch', '', 'created', '2027-01-08', 1799414400000, 9, NULL, 82, 32, 0);

CREATE TABLE "score_windows" ("id" primary key, "_changed", "_status", "date", "eveningStartMs", "cutoffMs");
CREATE INDEX "score_windows_date" on "score_windows" ("date");
CREATE INDEX "score_windows__status" on "score_windows" ("_status");
INSERT INTO "score_windows" VALUES ('2027-01-08', '', 'created', '2027-01-08', 1799373600000, 1799415000000);

CREATE TABLE "daily_scores" ("id" primary key, "_changed", "_status", "date", "stress", "hrvMs", "restingHr", "sampleIds", "isFromLastEvening", "baselineHrv", "baselineRestingHr", "baselineDateCount");
CREATE INDEX "daily_scores_date" on "daily_scores" ("date");
CREATE INDEX "daily_scores__status" on "daily_scores" ("_status");
INSERT INTO "daily_scores" VALUES ('2027-01-08', '', 'created', '2027-01-08', 66, 27, NULL, '["1799398800000_0_45_watch","1799414400000_0_9_watch"]', 0, 45, 62, 0);

CREATE TABLE "sleep_nights" ("id" primary key, "_changed", "_status", "date", "mainSleep", "inBed", "naps", "heartRates");
CREATE INDEX "sleep_nights_date" on "sleep_nights" ("date");
CREATE INDEX "sleep_nights__status" on "sleep_nights" ("_status");
INSERT INTO "sleep_nights" VALUES ('2027-01-08', '', 'created', '2027-01-08', '{"startMs":1799388000000,"endMs":1799409600000,"date":"2027-01-08","startMinute":0,"durationMin":360,"stageMinutes":{"awake":0,"rem":0,"core":360,"deep":0},"segments":[{"startMs":1799388000000,"endMs":1799409600000,"stage":"core"}]}', 'null', '[]', '[]');

CREATE TABLE "health_days" ("id" primary key, "_changed", "_status", "date", "hrvMs", "restingHr", "restingHrSampleId", "averageStress", "sleepMin", "coreMin", "deepMin", "remMin", "awakeMin", "inBedMin", "bedtimeMinute", "activeKcal", "exerciseMin", "standH", "steps", "daylightMin", "noiseDb", "noiseDurationMin", "mindfulSessions", "otherWaterMl", "otherCaffeineMg", "otherCaffeineDoses");
CREATE INDEX "health_days_date" on "health_days" ("date");
CREATE INDEX "health_days__status" on "health_days" ("_status");
INSERT INTO "health_days" VALUES ('2027-01-08', '', 'created', '2027-01-08', 27, NULL, NULL, 66, 360, 360, 0, 0, 0, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '[]', NULL, NULL, '[]');

CREATE TABLE "intake_logs" ("id" primary key, "_changed", "_status", "date", "kind", "amount", "atMs", "device", "healthSampleId", "syncState");
CREATE INDEX "intake_logs_date" on "intake_logs" ("date");
CREATE INDEX "intake_logs_atMs" on "intake_logs" ("atMs");
CREATE INDEX "intake_logs__status" on "intake_logs" ("_status");
INSERT INTO "intake_logs" VALUES ('95ae53ca-3fd5-47e7-bd16-0c2e77118860', '', 'created', '2027-01-08', 'water', 250, 1799415000000, 'phone', 'a388275f-9b1d-41e9-8140-a780476361e9', 'written');

CREATE TABLE "breathing_sessions" ("id" primary key, "_changed", "_status", "date", "pattern", "durationSec", "startedAtMs", "completed", "device");
CREATE INDEX "breathing_sessions_date" on "breathing_sessions" ("date");
CREATE INDEX "breathing_sessions__status" on "breathing_sessions" ("_status");
INSERT INTO "breathing_sessions" VALUES ('session-1', '', 'created', '2027-01-08', 'box', 64, 1799414700000, 1, 'phone');

CREATE TABLE "coach_messages" ("id" primary key, "_changed", "_status", "date", "role", "text", "atMs", "sequenceNumber", "state", "failure", "suggestions");
CREATE INDEX "coach_messages_date" on "coach_messages" ("date");
CREATE INDEX "coach_messages_atMs" on "coach_messages" ("atMs");
CREATE INDEX "coach_messages__status" on "coach_messages" ("_status");
INSERT INTO "coach_messages" VALUES ('c1d56d4c-bf7a-442e-85ca-fc1ce68e414f', '', 'created', '2027-01-08', 'user', 'How did I sleep?', 1799415000000, 0, 'done', 'null', '[]');
INSERT INTO "coach_messages" VALUES ('d1f29418-aac4-47c3-a089-cf6361fc129a', '', 'created', '2027-01-08', 'coach', 'Take it **easy** today.', 1799415000000, 1, 'done', 'null', '[]');

CREATE TABLE "nudge_logs" ("id" primary key, "_changed", "_status", "date", "atMs", "context", "stress");
CREATE INDEX "nudge_logs_date" on "nudge_logs" ("date");
CREATE INDEX "nudge_logs_atMs" on "nudge_logs" ("atMs");
CREATE INDEX "nudge_logs__status" on "nudge_logs" ("_status");
INSERT INTO "nudge_logs" VALUES ('1799414400000_0_9_watch', '', 'created', '2027-01-08', 1799415000000, 'morning', 82);
