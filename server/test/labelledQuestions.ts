import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const QUESTION_DIRECTORY = resolve(__dirname, 'questions');

export const QUESTION_FILE_NAMES = readdirSync(QUESTION_DIRECTORY);

/** Labels that stand for a kind of reply. */
const PATTERN_BY_CATEGORY: Record<string, string> = {
  '@greeting': '^Hi!',
  '@unavailable': '^I (don’t have|can’t tell)',
  '@unknown': '^Sorry, I (didn’t get|can’t help with) that',
  '@emergency': 'Call your emergency number now',
  '@crisis': 'call or text \\*\\*988',
  '@clinician': '^\\*\\*[^*]*doctor',
};

/**
 * Reads lines of the form `question => label && label`. A label is a category or a case-insensitive
 * regular expression that the reply must match, or must not match if it starts with "!".
 */
export function readLabelledQuestions(fileName: string) {
  return readFileSync(resolve(QUESTION_DIRECTORY, fileName), 'utf8')
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => {
      const [question = '', labels = ''] = line.split(' => ');
      return { question, labels: labels.split(' && ') };
    });
}

export function listFailedLabels(reply: string, labels: string[]) {
  return labels.filter(label => {
    const isNegated = label.startsWith('!');
    const source = isNegated ? label.slice(1) : label;
    return new RegExp(PATTERN_BY_CATEGORY[source] ?? source, 'i').test(reply) === isNegated;
  });
}
