import Config from 'react-native-config';

const DEVELOPMENT_URL = 'http://localhost:8787';

/** Throws in a release build without HTTPS, because questions carry health values. */
export function getCoachUrl({ isRelease }: { isRelease: boolean }): string {
  const coachUrl = Config.COACH_URL ?? DEVELOPMENT_URL;
  if (isRelease && !coachUrl.startsWith('https://')) {
    throw new Error(`COACH_URL must start with https:// in a release build, received ${coachUrl}`);
  }
  return coachUrl;
}
