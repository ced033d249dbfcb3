// Sentences about a batch, in growers' words.
import type { DayOffsets, Task } from '@/types/records';

import { calculateBatchDates, hasWindow } from './batch-dates';
import type { BatchSummary } from './batch-summary';
import type { DateFormatter } from './date-formatter';
import { toLocalDate } from './dates';
import { formatCount, formatDayDistance, joinDetails } from './text';

export function describeSowing(
  { batch, dayNumber, isReadOnly }: BatchSummary,
  formatter: DateFormatter
): string {
  if (batch.sowDate === null || dayNumber === null) return 'Not sown yet';
  if (dayNumber < 0)
    return isReadOnly ? 'Not sown' : `Sowing ${formatDayDistance(-dayNumber)}`;
  return `Sown ${formatter.formatShortDate(batch.sowDate)}`;
}

function describeStatusHint(
  summary: BatchSummary,
  formatter: DateFormatter
): string {
  const { batch, status, dayNumber } = summary;
  const { window, transplantDate } = calculateBatchDates(batch);
  if (status === 'done') return 'Nothing left to do';
  if (batch.sowDate === null || dayNumber === null)
    return 'Sow when you’re ready';
  if (status === 'ready') return 'Transplant when you’re ready';
  if (status === 'germinating') {
    return transplantDate
      ? `Transplant on ${formatter.formatShortDate(transplantDate)}`
      : 'Keep counting sprouts';
  }
  if (dayNumber < 0)
    return `Sow on ${formatter.formatShortDate(batch.sowDate)}`;
  if (summary.hasNoSproutsPastWindow) return 'Wait or sow again';
  return window && dayNumber < batch.germStartDays
    ? `Look for sprouts from ${formatter.formatShortDate(window.startDate)}`
    : 'Look for sprouts';
}

/** The user's next step, else the earliest open task, else a hint from the status. */
export function describeNextStep(
  summary: BatchSummary,
  earliestOpenTask: Task | null,
  formatter: DateFormatter
): string {
  if (summary.batch.nextStep) return summary.batch.nextStep;
  if (!earliestOpenTask) return describeStatusHint(summary, formatter);
  return joinDetails(
    earliestOpenTask.title,
    formatter.formatRelativeDate(toLocalDate(earliestOpenTask.dueAt))
  );
}

/** "Day 8 · window ends in 2 days". For a batch that has been sown. */
export function describeWindowProgress({
  batch,
  dayNumber,
}: BatchSummary): string {
  const day = dayNumber ?? 0;
  const dayText = `Day ${day}`;
  if (!hasWindow(batch) || day > batch.germEndDays) return dayText;
  return joinDetails(
    dayText,
    day <= batch.germStartDays
      ? `window opens ${formatDayDistance(batch.germStartDays - day)}`
      : `window ends ${formatDayDistance(batch.germEndDays - day)}`
  );
}

/** "5–10". */
export function formatWindowDays({
  germStartDays,
  germEndDays,
}: DayOffsets): string {
  return germStartDays === germEndDays
    ? `${germEndDays}`
    : `${germStartDays}–${germEndDays}`;
}

/** "Sprouts on day 5–10 · transplant on day 42". */
export function describeOffsets(offsets: DayOffsets): string {
  return joinDetails(
    hasWindow(offsets)
      ? `Sprouts on day ${formatWindowDays(offsets)}`
      : 'No window',
    offsets.transplantDays === null
      ? 'no transplant'
      : `transplant on day ${offsets.transplantDays}`
  );
}

/** How the mean days to sprout compare with the window. `null` without a window. */
export function describeWindowComparison(
  offsets: DayOffsets,
  meanDays: number
): string | null {
  if (!hasWindow(offsets)) return null;
  const roundedDays = Math.round(meanDays);
  if (roundedDays < offsets.germStartDays) {
    return `On average, ${formatCount(offsets.germStartDays - roundedDays, 'day')} earlier than your window.`;
  }
  if (roundedDays > offsets.germEndDays) {
    return `On average, ${formatCount(roundedDays - offsets.germEndDays, 'day')} later than your window.`;
  }
  return 'On average, sprouts came up inside your window.';
}
