import { REQUEST_OPENER } from './splitClauses';

const PERSONAL_WORD = /\b(i|me|my|myself|he|she|his|her|we)\b/;
/** Matches a statement that omits its "I", as in "cant stop thinking about it". */
const SUBJECTLESS_OPENER =
  /^(just |still )?(feel|feeling|felt|cant|dont|havent|been|keep|got|had|took|woke|want|thinking)\b/;
const TASK_OPENER =
  /^(write|translate|play|sing|find|order|recommend|ignore|make|draw|open|best|cheapest)\b/;

/** Returns whether a sentence of normalized `text` states something about a person. */
export function hasPersonalStatement(text: string): boolean {
  return text
    .split(/ [.,?] /)
    .some(
      sentence =>
        !REQUEST_OPENER.test(sentence) &&
        !TASK_OPENER.test(sentence) &&
        (PERSONAL_WORD.test(sentence) || SUBJECTLESS_OPENER.test(sentence)),
    );
}
