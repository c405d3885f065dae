import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { SAMPLE_SUMMARY } from './sampleSummary';
import { REQUEST_BODY } from './startTestServer';

const JSON_HEADERS = { 'content-type': 'application/json' };
const outputDirectory = mkdtempSync(join(tmpdir(), 'coach-server-'));
const bundlePath = join(outputDirectory, 'main.cjs');
let serverProcess;

async function startBundle(environment = {}) {
  serverProcess = spawn(process.execPath, [bundlePath], {
    cwd: outputDirectory,
    env: { PORT: '0', ...environment },
  });
  const logReader = createInterface({ input: serverProcess.stdout });
  const [line] = await once(logReader, 'line');
  const [port] = JSON.parse(line).msg.match(/\d+$/);
  return { url: `http://127.0.0.1:${port}/coach`, logReader };
}

// The last --outfile overrides the script's own.
beforeAll(() => {
  execFileSync('npm', ['run', 'build:server', '--', `--outfile=${bundlePath}`], { stdio: 'pipe' });
});
afterEach(() => serverProcess?.kill());
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the production bundle, outside the checkout', () => {
  it.each([
    ['Pacific/Kiritimati', 'de_DE.UTF-8'],
    ['Pacific/Pago_Pago', 'ar_EG.UTF-8'],
  ])('gives the same date and number in %s and %s', async (TZ, LC_ALL) => {
    const { url } = await startBundle({ TZ, LC_ALL });
    const body = JSON.stringify({
      ...REQUEST_BODY,
      question: 'Steps on Jan 6?',
      summary: SAMPLE_SUMMARY,
    });
    const response = await fetch(url, { method: 'POST', headers: JSON_HEADERS, body });
    expect((await response.json()).reply).toContain('**12,680** on Wednesday');
  });

  it('finishes a request in progress after SIGTERM, then exits with 0', async () => {
    const { url, logReader } = await startBundle();
    const exit = once(serverProcess, 'exit');
    const headers = { ...JSON_HEADERS, expect: '100-continue' };
    const pendingRequest = request(url, { method: 'POST', headers });
    await once(pendingRequest, 'continue');

    serverProcess.kill('SIGTERM');
    await once(logReader, 'line');
    const [response] = await once(pendingRequest.end(JSON.stringify(REQUEST_BODY)), 'response');

    expect([response.statusCode, await exit]).toEqual([200, [0, null]]);
  });

  it('exits with 1 and names PORT when it is invalid', () => {
    const result = spawnSync(process.execPath, [bundlePath], {
      env: { PORT: 'http' },
      encoding: 'utf8',
    });
    expect([result.status, result.stderr]).toEqual([
      1,
      expect.stringContaining('PORT: Expected number'),
    ]);
  });
});
