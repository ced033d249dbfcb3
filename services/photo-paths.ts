import type { Observation } from '@/types/records';

export function createPhotoPath(id: string): string {
  return `photos/${id}.jpg`;
}

export function listPhotoPaths(observations: readonly Observation[]): string[] {
  return observations.flatMap(observation => observation.photoPath ?? []);
}
