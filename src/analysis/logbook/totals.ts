import { CATEGORIES } from '../../types/logbook';
import { sum } from '../../utils/numbers';
import type { LogbookEntry } from './entries';

/** Every entry belongs to exactly one group. */
const GROUPS = [...CATEGORIES, 'unmarked', 'mismatch'] as const;

export type EntryGroup = (typeof GROUPS)[number];

export const getEntryGroup = ({ kind, mark }: LogbookEntry): EntryGroup =>
  kind === 'mismatch' ? kind : (mark?.category ?? 'unmarked');

/** Tax offices require a purpose for business trips only. */
export const lacksPurpose = ({ mark }: LogbookEntry): boolean =>
  mark?.category === 'business' && !mark.purpose;

export const isIncomplete = (entry: LogbookEntry): boolean =>
  getEntryGroup(entry) === 'unmarked' || lacksPurpose(entry);

const sumDistanceKm = (entries: LogbookEntry[]) =>
  sum(entries.map(entry => entry.distanceKm));

/** `entries` is contiguous and oldest first. */
export function calculateLogbookTotals(entries: LogbookEntry[]) {
  const totalKm = sumDistanceKm(entries);
  const groups = GROUPS.map(group => {
    const members = entries.filter(entry => getEntryGroup(entry) === group);
    const distanceKm = sumDistanceKm(members);
    const percent = totalKm > 0 ? (100 * distanceKm) / totalKm : null;
    return { group, entryCount: members.length, distanceKm, percent };
  });
  return {
    totalKm,
    odometerStartKm: entries[0]?.start.odometerKm,
    odometerEndKm: entries[entries.length - 1]?.end.odometerKm,
    unrecordedKm: sumDistanceKm(
      entries.filter(({ kind }) => kind === 'unrecorded'),
    ),
    /** Includes `mismatch` only if there is one. */
    groups: groups.filter(
      ({ group, entryCount }) => group !== 'mismatch' || entryCount > 0,
    ),
  };
}

export type LogbookTotals = ReturnType<typeof calculateLogbookTotals>;
