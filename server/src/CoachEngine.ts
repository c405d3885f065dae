import type { CoachResponse, CoachSummary } from '../../contracts/coach';

export interface CoachEngine {
  answerQuestion(question: string, summary: CoachSummary): CoachResponse | Promise<CoachResponse>;
}
