import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { parseISO } from 'date-fns/parseISO';

import { parseHealthFile } from '../healthData/parseHealthFile';
import { replayHealthData } from './replayHealthData';

async function runReplay(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || values.now === undefined) {
    throw new Error('Usage: npm run replay -- FILE.jsonl --now ISO_TIME');
  }
  const nowMs = parseISO(values.now).getTime();
  if (Number.isNaN(nowMs)) {
    throw new Error(`--now must be an ISO 8601 time, received ${values.now}`);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  const days = await replayHealthData(parseHealthFile(text), nowMs);
  console.log(JSON.stringify({ days }, null, 2));
}

runReplay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
