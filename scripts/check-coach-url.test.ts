import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const scriptPath = path.join(__dirname, 'check-coach-url.sh');

let projectDirectory;

function writeEnvFile(content, fileName = '.env') {
  writeFileSync(path.join(projectDirectory, fileName), `${content}\n`);
}

function runCheck(buildSettings = {}) {
  return spawnSync('bash', [scriptPath, projectDirectory], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, CONFIGURATION: 'Release', ...buildSettings },
  });
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'coach url '));
});

afterEach(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('check-coach-url', () => {
  it.each([
    'COACH_URL=https://coach.example.com',
    'COACH_URL="https://coach.example.com"',
    "export COACH_URL = 'https://coach.example.com'",
  ])('accepts %s in a Release build', content => {
    writeEnvFile(content);

    expect(runCheck().status).toBe(0);
  });

  it.each([
    'COACH_URL=http://localhost:8787',
    'COACH_URL=',
    'COACH_URL=https://',
    '# COACH_URL=https://coach.example.com',
  ])('rejects %s in a Release build', content => {
    writeEnvFile(content);

    expect(runCheck().status).toBe(1);
  });

  it('reports an Xcode error when a Release build has no .env', () => {
    expect(runCheck()).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: .*https:\/\/ COACH_URL in \.env/),
    });
  });

  it('accepts HTTP in a Debug build', () => {
    writeEnvFile('COACH_URL=http://localhost:8787');

    expect(runCheck({ CONFIGURATION: 'Debug' }).status).toBe(0);
  });

  it('reads ENVFILE instead of .env', () => {
    writeEnvFile('COACH_URL=http://localhost:8787');
    writeEnvFile('COACH_URL=https://coach.example.com', '.env.production');

    expect(runCheck({ ENVFILE: '.env.production' }).status).toBe(0);
  });
});
