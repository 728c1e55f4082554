import { rawTimeZones } from '@vvo/tzdb';
import { offsetAt } from './zone';

const MAX_RESULT_COUNT = 10;

interface ZoneOption {
  /** The IANA name. */
  zone: string;
  /** Its country and largest cities. */
  description: string;
}

/** Whether the runtime knows `zone`. An old phone lacks zones that were added or renamed since. */
export function isTimeZone(zone: string): boolean {
  try {
    offsetAt(0, zone);
    return true;
  } catch {
    return false;
  }
}

const normalizeText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_/,-]+/g, ' ')
    .trim()
    .toLowerCase();

function buildSearchIndex() {
  // The populous zones have the most aliases, so they are listed first.
  const entries = [...rawTimeZones].sort(
    (a, b) => b.group.length - a.group.length,
  );
  const options = entries.map(entry => {
    const description = `${entry.countryName}: ${entry.mainCities.join(', ')}`;
    const terms = [
      description,
      entry.alternativeName,
      entry.abbreviation,
      ...entry.group,
    ];
    return {
      zone: entry.name,
      description,
      terms: normalizeText(terms.join(' ')),
    };
  });
  return [...options, { zone: 'UTC', description: '', terms: 'utc' }];
}

let searchIndex: ReturnType<typeof buildSearchIndex> | undefined;

/** Finds the zones in whose name, country, cities or abbreviation a word starts with `query`. */
export function searchZones(query: string): ZoneOption[] {
  searchIndex ??= buildSearchIndex();
  const prefix = ` ${normalizeText(query)}`;
  return searchIndex
    .filter(({ terms }) => ` ${terms}`.includes(prefix))
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ zone }) => isTimeZone(zone));
}

/** Such as "America/New York". */
export const formatZoneName = (zone: string): string => zone.replace(/_/g, ' ');
