import { createRandom } from '../../../dev/car/random';
import { DAY, HOUR } from '../../../src/utils/clock';
import { round } from '../../../src/utils/numbers';
import { KM_PER_MILE } from '../../../src/utils/units';

export const AS_NEW_KWH = 75;

const START_TIME = Date.parse('2025-01-01T06:00:00Z');
const WEAR_PERCENT_PER_DAY = 3 / 365;

const roundToHalfMile = km => (round((km / KM_PER_MILE) * 2) / 2) * KM_PER_MILE;

/**
 * Simulates a pack with linear wear that is charged every third day. Levels are
 * rounded to whole percents and range added to half miles, as the car reports them.
 */
export function simulatePack({
  seed = 1,
  dayCount = 365,
  initialHealth = 95,
  getKwhPerKm = () => 0.15,
} = {}) {
  const random = createRandom(seed);
  const readings = [];
  const charges = [];
  let soc = 40;
  let health, counters;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    health = initialHealth - dayIndex * WEAR_PERCENT_PER_DAY;
    const t = START_TIME + dayIndex * DAY;
    const odometerKm = 20_000 + dayIndex * 50;
    const kwhPerPercent = (AS_NEW_KWH * health) / 100 / 100;
    const kmPerPercent = kwhPerPercent / getKwhPerKm(dayIndex);

    if (dayIndex % 3 === 0) {
      const socStart = soc;
      soc = random.between(82, 90);
      counters = {
        energyAddedKwh: round((soc - socStart) * kwhPerPercent, 2),
        rangeAddedKm: roundToHalfMile((soc - socStart) * kmPerPercent),
      };
      const stats = {
        toT: t,
        durationS: 3600,
        current: 'AC',
        odometerEndKm: odometerKm,
        socStart: round(socStart),
        socEnd: round(soc),
        rangeEndKm: soc * kmPerPercent,
        energyAddedKwh: counters.energyAddedKwh,
        kwhPerRatedKm: round(
          counters.energyAddedKwh / counters.rangeAddedKm,
          5,
        ),
      };
      charges.push({ kind: 'charge', stats });
    }

    soc -= random.between(10, 14);
    readings.push({
      t: t + 12 * HOUR,
      odometerKm,
      soc: round(soc),
      usableSoc: round(soc),
      ratedRangeKm: soc * kmPerPercent,
      ...counters,
    });
  }
  return {
    readings,
    charges,
    health,
    capacityKwh: (AS_NEW_KWH * health) / 100,
  };
}
