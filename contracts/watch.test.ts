import phoneMessages from './fixtures/phoneMessages.json';
import resetCases from './fixtures/resetCases.json';
import watchMessages from './fixtures/watchMessages.json';
import { decodePhoneMessage, decodeWatchMessage, encodePayload, isDeletedByReset } from './watch';

describe.each([
  ['decodePhoneMessage', decodePhoneMessage, phoneMessages],
  ['decodeWatchMessage', decodeWatchMessage, watchMessages],
])('%s', (_functionName, decodeMessage, { valid, invalid }) => {
  it.each(Object.entries(valid))('accepts %s', (_name, message) => {
    expect(decodeMessage(encodePayload(message))).toEqual(message);
  });

  it.each(Object.entries(invalid))('rejects %s', (_name, message) => {
    expect(decodeMessage(encodePayload(message))).toBeNull();
  });

  it('ignores a field that a later release adds', () => {
    const [message] = Object.values(valid);

    expect(decodeMessage(encodePayload({ ...message, addedField: 1 }))).toEqual(message);
  });

  it('rejects a payload without a json key', () => {
    expect(decodeMessage({})).toBeNull();
  });

  it('rejects truncated JSON', () => {
    expect(decodeMessage({ json: '{"version":1,' })).toBeNull();
  });
});

describe('isDeletedByReset', () => {
  it.each(resetCases)('returns $isDeleted for $name', ({ entry, resetAtMs, isDeleted }) => {
    expect(isDeletedByReset(entry, resetAtMs)).toBe(isDeleted);
  });
});
