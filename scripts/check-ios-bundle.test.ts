import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const scriptPath = path.join(__dirname, 'check-ios-bundle.js');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ios-bundle-'));
const sourceMapPath = path.join(outputDirectory, 'main.jsbundle.map');
const bytecodePath = path.join(outputDirectory, 'main.hbc');

function runCheck({ sourcePath = 'index.js', bytecodeBytes = 1 }) {
  const sources = [path.resolve(__dirname, '..', sourcePath)];
  writeFileSync(sourceMapPath, JSON.stringify({ version: 3, sections: [{ map: { sources } }] }));
  writeFileSync(bytecodePath, Buffer.alloc(bytecodeBytes));
  return spawnSync(process.execPath, [scriptPath, sourceMapPath, bytecodePath], {
    encoding: 'utf8',
  });
}

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

describe('check-ios-bundle', () => {
  it.each(['dev/main.ts', 'test/renderApp.tsx', 'server/src/main.ts'])(
    'fails when the source map contains %s',
    sourcePath => {
      expect(runCheck({ sourcePath })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(`must not contain ${sourcePath}`),
      });
    },
  );

  it('accepts a dev directory inside a dependency', () => {
    expect(runCheck({ sourcePath: 'node_modules/library/dev/index.js' }).status).toBe(0);
  });

  it('accepts 6,000,000 bytes of bytecode', () => {
    expect(runCheck({ bytecodeBytes: 6_000_000 }).status).toBe(0);
  });

  it('fails for 6,000,001 bytes of bytecode', () => {
    expect(runCheck({ bytecodeBytes: 6_000_001 })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('received 6000001'),
    });
  });
});
