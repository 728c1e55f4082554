import { parseLog } from '../../dev/car/log';
import { summarize } from '../../src/analysis/summary';
import { KM_PER_MILE } from '../../src/utils/units';
import { referenceText } from '../support/reference';

const km = miles => (miles === null ? undefined : miles * KM_PER_MILE);

const toSample = row => ({
  t: row.t_ms,
  gear: row.shift_state ?? undefined,
  speedKmh: km(row.speed_mph),
  powerKw: row.power_kw ?? undefined,
  odometerKm: km(row.odometer_mi),
  soc: row.soc ?? undefined,
  ratedRangeKm: km(row.battery_range_mi),
  chargingState: row.charging_state ?? undefined,
  chargerPowerKw: row.charger_power_kw ?? undefined,
  energyAddedKwh: row.charge_energy_added_kwh ?? undefined,
  rangeAddedKm: km(row.charge_miles_added_rated),
});

const { closeTo } = expect;

const SUBURB = {
  distanceKm: closeTo(9.861, 3),
  durationS: 922,
  maxSpeed: closeTo(98.2, 1),
  socStart: 71,
  socEnd: 69,
  energyUsedKwh: closeTo(1.3, 3),
  energyRegenKwh: closeTo(1.047, 3),
  energyNetKwh: closeTo(1.15, 2),
  whPerKm: closeTo(131.9, 1),
};
const CHARGE = { energyAddedKwh: 10.11, socStart: 57, socEnd: 70 };

it.each([
  ['drive-suburb.csv', 'drive', SUBURB],
  ['log-afternoon-2020.csv', 'drive', SUBURB],
  [
    'drive-no-power.csv',
    'drive',
    {
      distanceKm: closeTo(5.0115, 3),
      durationS: 760,
      maxSpeed: closeTo(57.9, 1),
      energyNetKwh: closeTo(1.37, 2),
      energyUsedKwh: null,
    },
  ],
  [
    'drive-no-power-short.csv',
    'drive',
    {
      distanceKm: closeTo(1.205, 3),
      durationS: 180,
      maxSpeed: closeTo(54.7, 1),
    },
  ],
  ['charge-ac.csv', 'charge', CHARGE],
  ['log-day-2016.csv', 'charge', CHARGE],
])('summarizes every row of %s as a %s', (file, kind, figures) => {
  const samples = parseLog(referenceText('recordings', file)).map(toSample);
  expect(summarize(kind, samples).stats).toMatchObject(figures);
});
