import { DEFAULT_TIME_ZONE, setTimeZone } from './time-zone';

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
