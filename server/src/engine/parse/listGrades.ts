import { type Grade, GRADES } from '../../../../src/domain/stress/grade';

const GRADE = '(?:great|good|fair|poor)';

/** Each pattern with the grades it covers, by their index in GRADES less the named grade's. */
const RANGE_RULES: [pattern: RegExp, isCovered: (distance: number) => boolean][] = [
  [new RegExp(`${GRADE} or better`), distance => distance <= 0],
  [new RegExp(`${GRADE} or worse`), distance => distance >= 0],
  [new RegExp(`better than ${GRADE}`), distance => distance < 0],
  [new RegExp(`worse than ${GRADE}`), distance => distance > 0],
  [new RegExp(`(?:not|wasnt|werent) ${GRADE}`), distance => distance !== 0],
];

/** Returns the grades that `text` names, including those of a range such as "Good or better". */
export function listGrades(text: string): Grade[] {
  const words = text.split(' ');
  const namedGrades = GRADES.filter(grade => words.includes(grade.toLowerCase()));
  const [grade] = namedGrades;
  const isCovered = grade && RANGE_RULES.find(([pattern]) => pattern.test(text))?.[1];
  return grade && isCovered
    ? GRADES.filter((_, index) => isCovered(index - GRADES.indexOf(grade)))
    : namedGrades;
}
