import type { CalendarDate, Instant } from '@/types/records';

import { countDaysBetween, toLocalDate } from '../dates';

const PROMPT_INTERVAL_DAYS = 30;

/** Dismissing the prompt hides it for another interval. */
export function isExportPromptDue(
  firstUnexportedChangeAt: Instant | null,
  dismissedAt: Instant | null,
  today: CalendarDate
): boolean {
  const hasIntervalElapsed = (instant: Instant): boolean =>
    countDaysBetween(toLocalDate(instant), today) >= PROMPT_INTERVAL_DAYS;
  return (
    firstUnexportedChangeAt !== null &&
    hasIntervalElapsed(firstUnexportedChangeAt) &&
    (dismissedAt === null || hasIntervalElapsed(dismissedAt))
  );
}
