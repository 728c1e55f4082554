import { parseLog } from '../../dev/car/log';
import { summarize } from '../../src/analysis/summary';
import { KM_PER_MILE } from '../../src/utils/units';
import { referenceText } from '../support/reference';
import {
  AC_CHARGE_FIGURES,
  NO_POWER_DRIVE_FIGURES,
  SHORT_DRIVE_FIGURES,
  SUBURB_DRIVE_FIGURES,
} from '../support/referenceFigures';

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

it.each([
  ['drive-suburb.csv', 'drive', SUBURB_DRIVE_FIGURES],
  ['log-afternoon-2020.csv', 'drive', SUBURB_DRIVE_FIGURES],
  ['drive-no-power.csv', 'drive', NO_POWER_DRIVE_FIGURES],
  ['drive-no-power-short.csv', 'drive', SHORT_DRIVE_FIGURES],
  ['charge-ac.csv', 'charge', AC_CHARGE_FIGURES],
  ['log-day-2016.csv', 'charge', AC_CHARGE_FIGURES],
])('summarizes every row of %s as a %s', (file, kind, figures) => {
  const samples = parseLog(referenceText('recordings', file)).map(toSample);
  expect(summarize(kind, samples).stats).toMatchObject(figures);
});
