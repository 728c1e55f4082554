import { buildCircle } from '../../../src/analysis/places/circle';
import { findPlace } from '../../../src/analysis/places/findPlace';
import { formatRecordingPlaces } from '../../../src/analysis/places/labels';
import { findUnnamedStops } from '../../../src/analysis/places/unnamedStops';
import { i18n } from '../../../src/locales';
import { metresBetween } from '../../../src/utils/geo';
import { createDrive, createPlace, HOME, OFFICE } from '../../support/logbook';

const offsetNorth = metres => ({
  lat: HOME.lat + metres / 111_195,
  lon: HOME.lon,
});

describe('findPlace', () => {
  it('matches up to the radius', () => {
    expect(findPlace([HOME], offsetNorth(99))).toBe(HOME);
    expect(findPlace([HOME], offsetNorth(101))).toBeNull();
  });

  it('prefers the smaller of two overlapping places', () => {
    const campus = createPlace({ ...offsetNorth(60), radiusM: 1000 });
    expect(findPlace([campus, HOME], offsetNorth(60))).toBe(HOME);
  });

  it('prefers the nearer of two places with equal radii', () => {
    expect(
      findPlace([createPlace(offsetNorth(90)), HOME], offsetNorth(20)),
    ).toBe(HOME);
  });
});

it.each([
  ['drive', HOME, OFFICE, 'Home → Office'],
  ['drive', HOME, offsetNorth(500), 'From Home'],
  ['drive', null, OFFICE, 'To Office'],
  ['drive', null, null, null],
  ['charge', HOME, HOME, 'Charge at Home'],
])(
  'titles a %s by its places (case %#)',
  (kind, startPosition, endPosition, expected) => {
    const recording = { kind, stats: { startPosition, endPosition } };
    expect(formatRecordingPlaces(i18n.t, recording, [HOME, OFFICE])).toBe(
      expected,
    );
  },
);

it('suggests unnamed end positions, most frequent first', () => {
  const ends = [offsetNorth(9000), offsetNorth(500), HOME, offsetNorth(540)];
  const drives = ends.map(to => createDrive('2026-05-04T08:00Z', 1, 2, { to }));
  expect(findUnnamedStops(drives, [HOME])).toMatchObject([
    { position: ends[1], recordingCount: 2 },
    { position: ends[0], recordingCount: 1 },
  ]);
});

it('draws the outline at the radius in every direction', () => {
  for (const point of buildCircle(HOME, 300)) {
    expect(metresBetween(HOME, point)).toBeCloseTo(300, 1);
  }
});
