import Config from 'react-native-config';

import { getCoachUrl } from './getCoachUrl';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  delete Config.COACH_URL;
});

describe('getCoachUrl in a debug build', () => {
  it('accepts an HTTP URL', () => {
    Config.COACH_URL = 'http://my-mac.local:8787';

    expect(getCoachUrl({ isRelease: false })).toBe('http://my-mac.local:8787');
  });

  it('defaults to the local server', () => {
    expect(getCoachUrl({ isRelease: false })).toBe('http://localhost:8787');
  });
});

describe('getCoachUrl in a release build', () => {
  it('accepts an HTTPS URL', () => {
    Config.COACH_URL = 'https://coach.example.com';

    expect(getCoachUrl({ isRelease: true })).toBe('https://coach.example.com');
  });

  it('throws for an HTTP URL', () => {
    Config.COACH_URL = 'http://coach.example.com';

    expect(() => getCoachUrl({ isRelease: true })).toThrow('received http://coach.example.com');
  });

  it('throws without COACH_URL', () => {
    expect(() => getCoachUrl({ isRelease: true })).toThrow('COACH_URL must start with https://');
  });
});
