import { greatest, group, sort } from 'd3-array';

import { countDaysBetween, getLocalDate, shiftDate } from '../dates/localDate';
import {
  clipTimeRanges,
  computeUnionMinutes,
  findGaps,
  getBounds,
  getLocalHour,
  getMinuteOfDay,
  mergeTimeRanges,
  MINUTES_PER_DAY,
  MS_PER_HOUR,
  type TimeRange,
} from '../dates/time';
import type { SleepSample, SleepStage } from '../health/samples';
import type { SleepSegment, SleepSession } from './sleepNight';

const MAX_SESSION_GAP_MS = 3 * MS_PER_HOUR;
const MIN_WATCH_COVERAGE = 0.8;
const NEXT_DATE_START_HOUR = 20;

function splitSamplesAtGaps(samples: readonly SleepSample[]): SleepSample[][] {
  const sampleGroups: SleepSample[][] = [];
  let latestEndMs = -Infinity;
  for (const sample of sort(
    samples,
    ({ startMs }) => startMs,
    ({ sourceId }) => sourceId,
  )) {
    if (sample.startMs - latestEndMs > MAX_SESSION_GAP_MS) {
      sampleGroups.push([]);
    }
    sampleGroups.at(-1)?.push(sample);
    latestEndMs = Math.max(latestEndMs, sample.endMs);
  }
  return sampleGroups;
}

/** Returns Apple Watch's samples if they cover 80% of the longest source's time, else that source's. */
function selectSourceSamples(samples: readonly SleepSample[]): SleepSample[] {
  const sources = [...group(samples, sample => sample.sourceId).values()];
  const watchSources = sources.filter(source => source.some(sample => sample.isAppleWatch));
  const longestSource = greatest(sources, source => computeUnionMinutes(source)) ?? [];
  const watchSource = greatest(watchSources, source => computeUnionMinutes(source)) ?? [];
  const watchCoverage = computeUnionMinutes(watchSource) / computeUnionMinutes(longestSource);
  return watchCoverage >= MIN_WATCH_COVERAGE ? watchSource : longestSource;
}

function buildSegments(
  samples: readonly SleepSample[],
  awakeRanges: readonly TimeRange[],
): SleepSegment[] {
  const samplesByValue = group(samples, sample => sample.value);
  const stageSegments = [
    ...mergeTimeRanges(awakeRanges).map(range => ({ ...range, stage: 'awake' as const })),
    ...(['rem', 'core', 'deep'] as const).flatMap(stage =>
      mergeTimeRanges(samplesByValue.get(stage) ?? []).map(range => ({ ...range, stage })),
    ),
  ];
  const unspecifiedSegments = mergeTimeRanges(samplesByValue.get('unspecified') ?? [])
    .flatMap(range => findGaps(stageSegments, range))
    .map(range => ({ ...range, stage: 'unspecified' as const }));
  return sort([...stageSegments, ...unspecifiedSegments], segment => segment.startMs);
}

function computeStageMinutes(segments: readonly SleepSegment[]): SleepSession['stageMinutes'] {
  if (segments.every(({ stage }) => stage === 'awake' || stage === 'unspecified')) {
    return null;
  }
  const getMinutes = (stage: SleepStage) =>
    Math.round(computeUnionMinutes(segments.filter(segment => segment.stage === stage)));
  return {
    awake: getMinutes('awake'),
    rem: getMinutes('rem'),
    core: getMinutes('core'),
    deep: getMinutes('deep'),
  };
}

function getLocalStart({ startMs, endMs }: TimeRange): Pick<SleepSession, 'date' | 'startMinute'> {
  const startDate = getLocalDate(startMs);
  const date =
    getLocalHour(startMs) >= NEXT_DATE_START_HOUR ? shiftDate(startDate, 1) : getLocalDate(endMs);
  return {
    date,
    startMinute: getMinuteOfDay(startMs) - countDaysBetween(startDate, date) * MINUTES_PER_DAY,
  };
}

/**
 * Groups `samples`, which are either all asleep or all in bed, into sessions. A session with the
 * bounds of one in `storedSessions` keeps that one's date, which may be from another time zone.
 */
export function groupSleepSessions(
  samples: readonly SleepSample[],
  awakeSamples: readonly SleepSample[],
  storedSessions: readonly SleepSession[],
): SleepSession[] {
  const awakeSamplesBySource = group(awakeSamples, sample => sample.sourceId);
  return splitSamplesAtGaps(samples.filter(sample => sample.endMs > sample.startMs))
    .map(selectSourceSamples)
    .map(sourceSamples => {
      const bounds = getBounds(sourceSamples);
      const sourceAwakeSamples = awakeSamplesBySource.get(sourceSamples[0]?.sourceId ?? '') ?? [];
      const segments = buildSegments(sourceSamples, clipTimeRanges(sourceAwakeSamples, bounds));
      const { date, startMinute } =
        storedSessions.find(
          session => session.startMs === bounds.startMs && session.endMs === bounds.endMs,
        ) ?? getLocalStart(bounds);
      return {
        ...bounds,
        date,
        startMinute,
        durationMin: Math.round(computeUnionMinutes(sourceSamples)),
        stageMinutes: computeStageMinutes(segments),
        segments,
      };
    });
}
