import { runInThisContext } from 'node:vm';

export const DEFAULT_TIME_ZONE = 'Europe/London';

/** Changes the system time zone until the end of the current test. */
export function setTimeZone(timeZone) {
  // Jest gives tests a copy of `process`; only the real one resets V8's zone.
  runInThisContext('process').env.TZ = timeZone;
}
