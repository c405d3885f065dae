import { z } from 'zod/v3';

import { ruleEngine } from '../src/engine/ruleEngine';
import { readEnvironment } from '../src/readEnvironment';
import { exitOnStartupError, startServer } from '../src/startServer';
import { createDevEngine } from './createDevEngine';

const countSchema = z.coerce.number().int().min(0).default(0);
const { COACH_DELAY_MS, COACH_FAILURE_INTERVAL } = readEnvironment(
  z.object({ COACH_DELAY_MS: countSchema, COACH_FAILURE_INTERVAL: countSchema }),
);

const engine = createDevEngine(ruleEngine, {
  delayMs: COACH_DELAY_MS,
  failureInterval: COACH_FAILURE_INTERVAL,
});

startServer(engine).catch(exitOnStartupError);
