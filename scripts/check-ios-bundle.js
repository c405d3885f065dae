// Usage: node scripts/check-ios-bundle.js SOURCE_MAP_PATH BYTECODE_PATH
// Exits with status 1 if the bundle contains non-production code or its bytecode is too large.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|server)\//;
const MAX_BYTECODE_BYTES = 6_000_000;

const [sourceMapPath, bytecodePath] = process.argv.slice(2);
// Metro writes an index map with one section per module.
const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sourcePaths = sections.flatMap(section => section.map.sources);
const bytecodeBytes = statSync(bytecodePath).size;

const errors = sourcePaths
  .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath))
  .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
  .map(sourcePath => `The iOS bundle must not contain ${sourcePath}`);

if (bytecodeBytes > MAX_BYTECODE_BYTES) {
  errors.push(
    `The bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`,
  );
}

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`iOS bundle: ${sourcePaths.length} modules, ${bytecodeBytes} bytes of bytecode`);
}
