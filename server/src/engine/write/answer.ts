import type { Week } from '../compute/week';
import type { Question } from '../parse/parseMessage';

export interface Answer {
  /** Markdown paragraphs: the direct answer, then the evidence. Empty strings are dropped. */
  paragraphs: readonly string[];
  /** A reply ends with one tip, however many questions it answers. */
  tip?: string;
  /** Replace the usual follow-up questions. */
  suggestions?: string[];
}

export type AnswerWriter = (question: Question, week: Week) => Answer;

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatBullets(items: readonly string[]): string {
  return items.map(item => `- ${item}`).join('\n');
}

/** A single item needs no bullet. */
export function formatEvidence(items: readonly string[]): string {
  return items.length > 1 ? formatBullets(items) : joinSentences(...items);
}

/** The two trailing spaces are Markdown's line break. */
export function formatTip(heading: string, text: string): string {
  return `**${heading}**  \n${text}`;
}

/** Returns "Yes." or "No." if the question can be answered that way. */
export function formatVerdict(question: Question, isTrue: boolean): string {
  const verdict = isTrue ? 'Yes.' : 'No.';
  return question.isYesNo ? verdict : '';
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
