import { joinDetails } from '@/domain/text';
import type { Observation } from '@/types/records';

/** The height and the notes. Empty when there are neither. */
export function describeObservation({ heightMm, notes }: Observation): string {
  return joinDetails(heightMm !== null && `${heightMm} mm`, notes);
}
