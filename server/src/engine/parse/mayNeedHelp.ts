import { REQUEST_OPENER } from './splitClauses';

const PERSONAL_WORD =
  /\b(i|my|myself|he|she|his|her|we)\b|(?<!\b(tell|give|show|write|sing|find|help|make) )\bme\b/;
const TASK_OPENER =
  /^((can|could|will) you )?(write|translate|play|sing|find|order|recommend|ignore|make|draw|open|best|cheapest)\b/;
const APP_WORD = /\b(app|watch|phone|iphone|screen|chart|average|total|score|hrv|points)\b/;
const MIN_STATEMENT_WORD_COUNT = 3;

/**
 * Returns whether normalized `text`, which was not understood, could report a symptom or a crisis:
 * it is about a person, or it is a statement, since people often leave out "I".
 */
export function mayNeedHelp(text: string): boolean {
  const isRequest = REQUEST_OPENER.test(text) || TASK_OPENER.test(text) || text.endsWith('?');
  if (isRequest && APP_WORD.test(text)) {
    return false;
  }
  return PERSONAL_WORD.test(text)
    ? !TASK_OPENER.test(text)
    : !isRequest && text.split(' ').length >= MIN_STATEMENT_WORD_COUNT;
}
