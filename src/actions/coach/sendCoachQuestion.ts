import { coachRequestSchema } from '../../../contracts/coach';
import { prepareSave, type RowChange } from '../../database/changes';
import { getLatestCoachMessages, getSendingCoachMessages } from '../../database/coachQueries';
import { getSettings } from '../../database/settingsQueries';
import { coachMessagesTable, settingsTable } from '../../database/tables';
import type { CoachFailure, CoachMessage } from '../../domain/coach/coachMessage';
import { getLocalDate } from '../../domain/dates/localDate';
import { MS_PER_SECOND } from '../../domain/dates/time';
import type { CoachResult } from '../../services/CoachClient';
import type { AppServices } from '../AppServices';
import { getCoachSummary } from './getCoachSummary';

type QuestionResult = CoachResult | { status: 'interrupted' };

type MessageContent = Pick<
  CoachMessage,
  'role' | 'text' | 'sequenceNumber' | 'state' | 'suggestions'
>;

function createMessage({ clock, createUuid }: AppServices, content: MessageContent): CoachMessage {
  const atMs = clock.getNowMs();
  return { ...content, id: createUuid(), date: getLocalDate(atMs), atMs, failure: null };
}

function prepareFailure(question: CoachMessage, failure: CoachFailure): RowChange {
  return prepareSave(coachMessagesTable, { ...question, state: 'error', failure });
}

function prepareResult(
  services: AppServices,
  question: CoachMessage,
  result: QuestionResult,
): RowChange[] {
  if (result.status === 'dailyLimit') {
    const { retryAfterSec } = result;
    const resetAtMs =
      retryAfterSec === null ? null : services.clock.getNowMs() + retryAfterSec * MS_PER_SECOND;
    return [prepareFailure(question, { reason: 'dailyLimit', resetAtMs })];
  }
  if (result.status !== 'answered') {
    return [prepareFailure(question, { reason: result.status })];
  }
  const reply = createMessage(services, {
    role: 'coach',
    text: result.reply,
    sequenceNumber: question.sequenceNumber + 1,
    state: 'done',
    suggestions: result.suggestions ?? [],
  });
  return [
    prepareSave(coachMessagesTable, { ...question, state: 'done' }),
    prepareSave(coachMessagesTable, reply),
  ];
}

/** Stores the question as `sending`. Rejects if `text` is blank or too long. */
export async function saveCoachQuestion(services: AppServices, text: string): Promise<string> {
  const { createUuid, database } = services;
  const question = createMessage(services, {
    role: 'user',
    text: coachRequestSchema.shape.question.parse(text.trim()),
    sequenceNumber: 0,
    state: 'sending',
    suggestions: [],
  });
  await database.writeChanges(async () => {
    const [[latestMessage], settings] = await Promise.all([
      getLatestCoachMessages(database, 1),
      getSettings(database),
    ]);
    // The number after each question is reserved for its reply.
    const sequenceNumber = latestMessage ? latestMessage.sequenceNumber + 2 : 0;
    return [
      prepareSave(coachMessagesTable, { ...question, sequenceNumber }),
      prepareSave(settingsTable, { ...settings, installId: settings.installId ?? createUuid() }),
    ];
  });
  return question.id;
}

function saveResult(
  services: AppServices,
  questionId: string,
  result: QuestionResult,
): Promise<void> {
  const { database } = services;
  return database.writeChanges(async () => {
    // The history can be cleared during the request.
    const question = await database.getRow(coachMessagesTable, questionId);
    return question?.state === 'sending' ? prepareResult(services, question, result) : [];
  });
}

async function requestReply(services: AppServices, questionId: string): Promise<void> {
  const { clock, coachClient, database } = services;
  const [question, { installId }, summary] = await Promise.all([
    database.getRow(coachMessagesTable, questionId),
    getSettings(database),
    getCoachSummary(database, getLocalDate(clock.getNowMs())),
  ]);
  if (question !== null && installId !== null) {
    const result = await coachClient.sendQuestion({ installId, question: question.text, summary });
    await saveResult(services, questionId, result);
  }
}

/**
 * Sends a stored question with the last 7 days, and stores the reply or the failure. Rejects only
 * if the failure cannot be stored either.
 */
export async function sendCoachQuestion(services: AppServices, questionId: string): Promise<void> {
  try {
    await requestReply(services, questionId);
  } catch {
    await saveResult(services, questionId, { status: 'interrupted' });
  }
}

/** Does nothing unless the question has failed, so a second tap on Retry sends no request. */
export async function retryCoachQuestion(services: AppServices, questionId: string): Promise<void> {
  const { database } = services;
  const changes: RowChange[] = [];
  await database.writeChanges(async () => {
    const question = await database.getRow(coachMessagesTable, questionId);
    if (question?.state === 'error') {
      changes.push(
        prepareSave(coachMessagesTable, { ...question, state: 'sending', failure: null }),
      );
    }
    return changes;
  });
  if (changes.length > 0) {
    await sendCoachQuestion(services, questionId);
  }
}

/** Offers Retry for the questions whose request ended with the previous process. */
export function failInterruptedQuestions({ database }: AppServices): Promise<void> {
  return database.writeChanges(async () => {
    const questions = await getSendingCoachMessages(database);
    return questions.map(question => prepareFailure(question, { reason: 'interrupted' }));
  });
}
