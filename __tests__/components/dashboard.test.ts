import { activityOf, alertsOf } from '../../src/components/dashboard/carStatus';
import { figuresOf } from '../../src/components/dashboard/figures';
import { i18n } from '../../src/locales';
import { parseReading } from '../../src/networking/reading';
import { aFormat } from '../support/format';

const readingOf = response => parseReading(JSON.stringify({ response }), 0);

const tilesOf = response =>
  Object.fromEntries(
    Object.values(figuresOf(readingOf(response), i18n.t, aFormat()))
      .flat()
      .map(({ label, measure }) => [label, measure.value ?? measure]),
  );

test('a reading with no values shows none, not even "Off" or "Closed"', () => {
  const shown = Object.values(tilesOf({ vehicle_state: {} }));
  expect([...new Set(shown)]).toEqual(['not available']);
});

test.each([
  [{ df: 0, dr: 0, pf: 0, pr: 0 }, 'Closed'],
  [{ df: 1, dr: 0, pf: 0, pr: 8 }, '2 open'],
  [{ df: 0, dr: 0, pf: 0 }, 'not available'],
])('doors %j are %s', (doors, expected) => {
  expect(tilesOf({ vehicle_state: doors }).Doors).toBe(expected);
});

test('whatever the drawing colours is also said in words', () => {
  const reading = readingOf({
    vehicle_state: { df: 1, rp_window: 1, rt: 32, tpms_soft_warning_rl: true },
  });
  expect(alertsOf(reading, i18n.t)).toEqual([
    'Rear left tyre: check pressure',
    'Front left door open',
    'Rear right window open',
    'Rear trunk open',
  ]);
});

test.each([
  [{ drive_state: { shift_state: 'D', speed: 50 } }, 'Driving · 80 km/h'],
  [{ drive_state: { shift_state: 'R', speed: null } }, 'Driving'],
  [{ charge_state: { charging_state: 'Disconnected' } }, 'Parked'],
  [
    {
      charge_state: { charging_state: 'Charging', minutes_to_full_charge: 75 },
    },
    'Charging · 1 h 15 min left',
  ],
  [{ charge_state: { charging_state: 'Calibrating' } }, 'Calibrating'],
])('%j reads as %s', (response, expected) => {
  expect(activityOf(readingOf(response), i18n.t, aFormat())).toBe(expected);
});
