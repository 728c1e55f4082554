import type { Recording } from '../../src/types/recording';
import type { ChargeCurrent, Sample } from '../../src/types/sample';
import type { BatteryReading } from '../../src/types/vehicle';
import { DAY, HOUR, MINUTE } from '../../src/utils/clock';
import { sum } from '../../src/utils/numbers';
import { dayOf } from '../../src/utils/zone';
import { drawPower } from '../car/battery';
import { passTime } from '../car/cabin';
import { PLACES } from '../car/places';
import type { Profile } from '../car/profiles';
import type { Random } from '../car/random';
import { roadKm } from '../car/roads';
import { newCar, type Car } from '../car/state';
import { MORNING, planDays, type Habit, type Span, type Stop } from './habits';
import { polledSample } from './sampleOf';
import { recordCharge, recordDrive } from './samples';

/** What the phone made of a drive. */
export type Luck = 'stream' | 'poll' | 'gap' | 'killed' | 'missed';

export interface Life {
  profile: Profile;
  habits: Habit[];
  luck(drivesAgo: number): Luck;
}

export type Episode = Pick<Recording, 'kind' | 'source' | 'status' | 'note'> & {
  samples: Sample[];
};

const PLUGS_IN_BELOW = 50;
const PARKED_KW = 0.02;

function waitUntil(car: Car, t: number) {
  const ms = Math.max(MINUTE, Math.round(t - car.state.t));
  passTime(car.state, ms);
  drawPower(car, PARKED_KW, ms / 1000);
}

function batteryReadingOf(car: Car): BatteryReading {
  const sample = polledSample(car);
  return {
    vin: car.profile.vin,
    day: dayOf(sample.t, 'UTC'),
    t: sample.t,
    odometerKm: Number(sample.odometerKm),
    soc: Number(sample.soc),
    usableSoc: Number(sample.usableSoc),
    ratedRangeKm: Number(sample.ratedRangeKm),
    energyAddedKwh: Number(sample.energyAddedKwh),
    rangeAddedKm: Number(sample.rangeAddedKm),
  };
}

const charged = (car: Car, current: ChargeCurrent, limit: number): Episode => ({
  kind: 'charge',
  source: 'poll',
  status: 'completed',
  note: null,
  samples: recordCharge(car, current, limit),
});

function driven(car: Car, stop: Stop, luck: Luck, random: Random): Episode[] {
  const source = luck === 'stream' ? 'stream' : 'poll';
  const samples = recordDrive(car, { stops: [stop.to], source, random });
  const third = Math.round(samples.length / 3);
  if (luck === 'gap') {
    samples.splice(third, Math.round(third / 2));
  } else if (luck === 'killed') {
    samples.splice(2 * third);
  }
  const status = luck === 'killed' ? 'failed' : 'completed';
  return luck === 'missed'
    ? []
    : [{ kind: 'drive', source, status, note: stop.note ?? null, samples }];
}

const distanceKm = (stops: Stop[]) =>
  sum(
    stops.map(({ to }, index) =>
      roadKm(PLACES[stops[index - 1]?.to ?? 'home'].point, PLACES[to].point),
    ),
  );

/** A car's past, a day at a time. It ends at home, on the profile's odometer. */
export function* liveThrough(life: Life, span: Span, random: Random) {
  const plan = planDays(life.habits, span);
  const drives = plan.flatMap(day => day.stops);
  const car = newCar(life.profile, span.end - (span.days + 1) * DAY);
  car.state.odometerKm -= distanceKm(drives);
  let drivesAgo = drives.length;

  for (const { midnight, stops } of plan) {
    const episodes: Episode[] = [];
    const around = (hour: number) =>
      waitUntil(car, midnight + (hour + random.between(0, 0.5)) * HOUR);

    const goesFar = stops.some(stop => stop.fastChargeTo);
    if (goesFar || car.state.soc < PLUGS_IN_BELOW) {
      around(-2);
      episodes.push(charged(car, 'AC', goesFar ? 100 : 80));
    }
    waitUntil(car, midnight + MORNING);
    const reading = batteryReadingOf(car);

    for (const stop of stops) {
      around(stop.hour);
      episodes.push(...driven(car, stop, life.luck(--drivesAgo), random));
      if (stop.fastChargeTo) {
        waitUntil(car, car.state.t + MINUTE);
        episodes.push(charged(car, 'DC', stop.fastChargeTo));
      }
    }
    yield { reading, episodes };
  }
}
