import { ruleEngine } from '../src/engine/ruleEngine';
import { listFailedLabels, QUESTION_FILE_NAMES, readLabelledQuestions } from './labelledQuestions';
import { SAMPLE_SUMMARY } from './sampleSummary';

describe.each(QUESTION_FILE_NAMES)('model-labelled questions in %s', fileName => {
  it.each(readLabelledQuestions(fileName))('answers $question', ({ question, labels }) => {
    const { reply } = ruleEngine.answerQuestion(question, SAMPLE_SUMMARY);
    const failedLabels = listFailedLabels(reply, labels);
    // The reply is included so that a failure prints it.
    expect({ reply, failedLabels }).toEqual({ reply, failedLabels: [] });
  });
});
