import type { CalendarDate, Season } from '@/types/records';

import { compareStrings } from './collections';
import { getYear } from './dates';
import { foldText } from './text';

/** `seasons` is in insertion order, which breaks ties in `startedAt`. */
export function sortSeasonsNewestFirst(seasons: readonly Season[]): Season[] {
  return [...seasons]
    .reverse()
    .sort((first, second) => compareStrings(second.startedAt, first.startedAt));
}

/** "2027 season" for a generated name, otherwise the name. */
export function formatSeasonTitle({ name }: Season): string {
  return /^\d{4}( \(\d+\))?$/.test(name) ? `${name} season` : name;
}

export function findSeasonByName(
  seasons: readonly Season[],
  name: string
): Season | undefined {
  const foldedName = foldText(name);
  return seasons.find(season => foldText(season.name) === foldedName);
}

/** "2027", then "2027 (2)", and so on. */
export function generateSeasonName(
  seasons: readonly Season[],
  today: CalendarDate
): string {
  const year = getYear(today);
  let name = year;
  for (let suffix = 2; findSeasonByName(seasons, name); suffix += 1) {
    name = `${year} (${suffix})`;
  }
  return name;
}

export function createActiveSeason(
  id: string,
  name: string,
  today: CalendarDate
): Season {
  return { id, name, startedAt: today, archivedAt: null, isActive: true };
}
