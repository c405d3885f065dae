import { createUuid } from './createUuid';

// Like the polyfill on Hermes, this defines crypto with getRandomValues and without randomUUID.
jest.mock('react-native-get-random-values', () => {
  const { randomFillSync } = jest.requireActual('node:crypto');
  Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues: randomFillSync } });
});

describe('createUuid', () => {
  it('returns a lowercase version 4 UUID', () => {
    expect(createUuid()).toMatch(
      /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
    );
  });

  it('returns a different UUID on each call', () => {
    expect(createUuid()).not.toBe(createUuid());
  });
});
