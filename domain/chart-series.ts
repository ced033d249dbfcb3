import type { Batch, Observation } from '@/types/records';

import { calculateObservationDay } from './germination';

const MAX_AXIS_INTERVALS = 3;

export interface DayPoint {
  day: number;
  value: number;
}

/** One point per observation that has a value. Days before sowing are left out. */
export function buildDaySeries(
  batch: Batch,
  observations: readonly Observation[],
  getValue: (observation: Observation) => number | null
): DayPoint[] {
  return observations.flatMap(observation => {
    const day = calculateObservationDay(batch, observation);
    const value = getValue(observation);
    return day !== null && day >= 0 && value !== null ? { day, value } : [];
  });
}

/** The smallest of 1, 2, 5, 10, 20, 50… that divides `maximum` into three intervals or fewer. */
export function calculateTickStep(maximum: number): number {
  const minimumStep = Math.max(1, maximum / MAX_AXIS_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return (
    ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10) *
    magnitude
  );
}

/** 0, `step`, 2 × `step`… up to `maximum`. */
export function listTicks(maximum: number, step: number): number[] {
  return Array.from(
    { length: Math.floor(maximum / step) + 1 },
    (_, index) => index * step
  );
}
