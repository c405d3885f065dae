import { FIXED_REPLY, fixedReplyEngine } from '../test/fixedReplyEngine';
import { createDevEngine } from './createDevEngine';

const SUMMARY = { days: [] };

describe('createDevEngine', () => {
  it("returns the wrapped engine's response", async () => {
    const engine = createDevEngine(fixedReplyEngine, { delayMs: 0, failureInterval: 0 });
    expect(await engine.answerQuestion('Hi', SUMMARY)).toEqual({ reply: FIXED_REPLY });
  });

  it('fails every second request when failureInterval is 2', async () => {
    const engine = createDevEngine(fixedReplyEngine, { delayMs: 0, failureInterval: 2 });
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => engine.answerQuestion('Hi', SUMMARY)),
    );
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('responds after delayMs', async () => {
    const engine = createDevEngine(fixedReplyEngine, { delayMs: 50, failureInterval: 0 });
    const startMs = performance.now();
    await engine.answerQuestion('Hi', SUMMARY);
    expect(performance.now() - startMs).toBeGreaterThan(40);
  });
});
