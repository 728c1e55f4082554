import type {
  GapMark,
  Mark,
  OdometerRange,
  OdometerReading,
  RouteMark,
} from '../../types/logbook';
import type { Place } from '../../types/places';
import type { Units } from '../../types/settings';
import { round } from '../../utils/numbers';
import { fromMetric, toMetric } from '../../utils/units';
import { dayOf } from '../../utils/zone';
import { findPlace, getPlacePair } from '../places/findPlace';
import { containsDay, type DayRange } from '../reports/period';
import { ODOMETER_TOLERANCE_KM, type Segment } from './segments';

export const ODOMETER_DECIMALS = 1;

/** `odometerKm` is rounded in the owner's unit, so that printed distances add up. */
export interface Endpoint extends OdometerReading {
  place: Place | null;
}

interface ResolvedMark extends Mark {
  /**
   * `own`: set on this entry. `gap`: set on unrecorded distance that this drive
   * later filled. `route`: the default for the drive's pair of places.
   */
  source: 'own' | 'gap' | 'route';
}

export interface LogbookEntry {
  key: string;
  kind: Segment['kind'];
  /** Null unless `kind` is `drive`. */
  recordingId: string | null;
  /** The `YYYY-MM-DD` day that decides which period contains the entry. */
  day: string;
  /** True for unrecorded distance over several days that the owner has not dated. */
  isDayEstimated: boolean;
  zone: string;
  start: Endpoint;
  end: Endpoint;
  distanceKm: number;
  /** Not rounded. It is the key of a gap mark. */
  range: OdometerRange;
  mark: ResolvedMark | null;
}

export interface EntryContext {
  places: Place[];
  /** By recording id. */
  driveMarks: Map<string, Mark>;
  gapMarks: GapMark[];
  routeMarks: RouteMark[];
  distanceUnit: Units['distanceUnit'];
}

/** The days on which the segment may have been driven. */
export const getPossibleDays = ({
  start,
  end,
  zone,
}: Pick<Segment, 'start' | 'end' | 'zone'>): DayRange => ({
  from: dayOf(start.t, zone),
  to: dayOf(end.t, zone),
});

function buildEndpoint(
  { t, odometerKm, position }: OdometerReading,
  { places, distanceUnit }: EntryContext,
): Endpoint {
  const displayed = round(
    fromMetric(odometerKm, distanceUnit),
    ODOMETER_DECIMALS,
  );
  return {
    t,
    position,
    odometerKm: toMetric(displayed, distanceUnit),
    place: findPlace(places, position),
  };
}

/** A restore can leave overlapping marks, of which the latest applies. */
function findGapMark(gapMarks: GapMark[], range: OdometerRange) {
  const midpointKm = (range.fromKm + range.toKm) / 2;
  return gapMarks
    .filter(({ fromKm, toKm }) => fromKm <= midpointKm && midpointKm < toKm)
    .sort((a, b) => b.markedAt - a.markedAt)[0];
}

function findRouteMark(
  routeMarks: RouteMark[],
  start: Endpoint,
  end: Endpoint,
) {
  const pair = getPlacePair(start.place, end.place);
  return routeMarks.find(
    mark =>
      mark.firstPlaceId === pair?.firstPlaceId &&
      mark.secondPlaceId === pair.secondPlaceId,
  );
}

const resolveMark = (
  mark: Mark | undefined,
  source: ResolvedMark['source'],
): ResolvedMark | null =>
  mark
    ? {
        category: mark.category,
        purpose: mark.purpose,
        markedAt: mark.markedAt,
        source,
      }
    : null;

/** Without a valid `enteredDay`, a gap is dated halfway between its two readings. */
function resolveDay(segment: Segment, enteredDay?: string | null) {
  const { drive, start, end, zone } = segment;
  if (drive) {
    return { day: drive.day, isDayEstimated: false };
  }
  const possibleDays = getPossibleDays(segment);
  if (enteredDay && containsDay(possibleDays, enteredDay)) {
    return { day: enteredDay, isDayEstimated: false };
  }
  return {
    day: dayOf((start.t + end.t) / 2, zone),
    isDayEstimated: possibleDays.from !== possibleDays.to,
  };
}

function buildEntry(segment: Segment, context: EntryContext): LogbookEntry {
  const { kind, zone, drive } = segment;
  const range = {
    fromKm: segment.start.odometerKm,
    toKm: segment.end.odometerKm,
  };
  const start = buildEndpoint(segment.start, context);
  const end = buildEndpoint(segment.end, context);
  const gapMark =
    kind === 'mismatch' ? undefined : findGapMark(context.gapMarks, range);
  // A gap can hold several trips, so route marks apply only to drives.
  const mark = drive
    ? (resolveMark(context.driveMarks.get(drive.id), 'own') ??
      resolveMark(gapMark, 'gap') ??
      resolveMark(findRouteMark(context.routeMarks, start, end), 'route'))
    : resolveMark(gapMark, 'own');
  const { day, isDayEstimated } = resolveDay(segment, gapMark?.day);

  return {
    key: drive?.id ?? `${start.t}/${range.fromKm}`,
    kind,
    recordingId: drive?.id ?? null,
    day,
    isDayEstimated,
    zone,
    start,
    end,
    distanceKm: end.odometerKm - start.odometerKm,
    range,
    mark,
  };
}

/** Splits a gap wherever a mark begins or ends, so that no mark covers more than was marked. */
function splitAtMarks(gap: Segment, gapMarks: GapMark[]): Segment[] {
  const boundariesKm = gapMarks
    .filter(
      ({ fromKm, toKm }) =>
        toKm > gap.start.odometerKm && fromKm < gap.end.odometerKm,
    )
    .flatMap(({ fromKm, toKm }) => [fromKm, toKm])
    .sort((a, b) => a - b);
  const parts: Segment[] = [];
  let { start } = gap;
  for (const odometerKm of boundariesKm) {
    if (
      odometerKm - start.odometerKm >= ODOMETER_TOLERANCE_KM &&
      gap.end.odometerKm - odometerKm >= ODOMETER_TOLERANCE_KM
    ) {
      parts.push({
        ...gap,
        start,
        end: { t: gap.end.t, odometerKm, position: null },
      });
      start = { t: gap.start.t, odometerKm, position: null };
    }
  }
  return [...parts, { ...gap, start }];
}

export function buildEntries(
  segment: Segment,
  context: EntryContext,
): LogbookEntry[] {
  const parts =
    segment.kind === 'unrecorded'
      ? splitAtMarks(segment, context.gapMarks)
      : [segment];
  return parts.map(part => buildEntry(part, context));
}

/**
 * Returns the entries within `days`. No entry is dated before its predecessor,
 * as a change of time zone could cause, so the result is always contiguous.
 */
export function selectEntries(
  entries: LogbookEntry[],
  days: DayRange,
): LogbookEntry[] {
  const selected: LogbookEntry[] = [];
  let day = '';
  for (const entry of entries) {
    day = entry.day > day ? entry.day : day;
    if (containsDay(days, day)) {
      selected.push(day === entry.day ? entry : { ...entry, day });
    }
  }
  return selected;
}
