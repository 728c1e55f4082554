import { radians } from '../../src/utils/geo';
import { clamp } from '../../src/utils/numbers';
import { drawPower } from './battery';
import { cabinKw } from './cabin';
import { elevationAt, metresApart, type Point } from './landscape';
import type { Random } from './random';
import { roadBetween, TOWN_KMH, type Waypoint } from './roads';
import type { Car } from './state';

/** A straight piece of road. Speeds here are in metres a second. */
interface Leg {
  from: Point;
  metres: number;
  headingDeg: number;
  limit: number;
  exitSpeed: number;
  /** Seconds at the red light at its end. */
  waitS: number;
}

const KMH = 3.6;
const GRAVITY = 9.81;
const BRAKING = 1.1;
const MAX_REGEN_KW = 60;

const turnBetween = (fromDeg: number, toDeg: number) =>
  ((toDeg - fromDeg + 540) % 360) - 180;

/** The fastest from which gentle braking still reaches the leg's exit speed. */
const approachSpeed = (leg: Leg, metresLeft: number) =>
  Math.sqrt(leg.exitSpeed ** 2 + 2 * BRAKING * metresLeft);

/** Planned from the end, since each leg's exit speed depends on the next. Last leg first. */
function planLegs(road: Waypoint[], random: Random): Leg[] {
  const legs: Leg[] = [];
  road.reduceRight((to, from) => {
    const next = legs.at(-1);
    const limitKmh = Math.min(from.limitKmh, to.limitKmh);
    const bearing = Math.atan2(to.x - from.x, to.y - from.y) / radians(1);
    const leg = {
      from,
      metres: metresApart(from, to),
      headingDeg: (bearing + 360) % 360,
      limit: limitKmh / KMH,
      exitSpeed: 0,
      waitS: 0,
    };
    // No light is red at the first corner, so a new drive gets going.
    const hasLights = limitKmh <= TOWN_KMH && from !== road[0];
    if (next && hasLights && random.chance(0.3)) {
      leg.waitS = random.between(4, 35);
    } else if (next) {
      const turn = Math.abs(turnBetween(leg.headingDeg, next.headingDeg));
      leg.exitSpeed = Math.min(
        turn > 35 ? 5 : next.limit * 1.1,
        approachSpeed(next, next.metres),
      );
    }
    legs.push(leg);
    return from;
  });
  return legs;
}

function batteryKw(car: Car, speed: number, gain: number, climb: number) {
  const { massKg, dragM2 } = car.profile;
  const { outsideTempC } = car.state;
  const airDensity = 335 / (273 + outsideTempC);
  const rolling = 0.0105 - outsideTempC * 0.00006;
  const newtons =
    massKg * (gain + GRAVITY * rolling) +
    (airDensity * dragM2 * speed ** 2) / 2;
  const wheelKw = (newtons * speed + massKg * GRAVITY * climb) / 1000;
  const motorKw =
    wheelKw > 0 ? wheelKw / 0.9 : Math.max(wheelKw * 0.78, -MAX_REGEN_KW);
  return motorKw + cabinKw(car.state);
}

/** Puts the car in gear. `random` decides the traffic and the driver's mood. */
export function startTrip(car: Car, to: Point, random: Random) {
  const { state } = car;
  const legs = planLegs(roadBetween(state.point, to), random);
  const haste = random.between(0.94, 1.05);
  let along = 0;
  let waitS = 0;
  let traffic = 0;
  state.gear = 'D';

  function speedAfter(leg: Leg, speed: number, seconds: number) {
    traffic += random.noise(0.012 * seconds ** 0.5) - (traffic * seconds) / 40;
    const wanted = leg.limit * (haste + traffic);
    const gain = clamp((wanted - speed) / 5, -BRAKING, 1.9 - speed / 22);
    return Math.min(
      speed + gain * seconds,
      approachSpeed(leg, Math.max(0.1, leg.metres - along)),
    );
  }

  function move(leg: Leg, speed: number, seconds: number) {
    const before = state.speedKmh / KMH;
    const mean = (before + speed) / 2;
    const height = elevationAt(state.point);
    const roadLeft = legs.length > 1 ? Infinity : leg.metres - along;
    const metres = Math.min(mean * seconds, Math.max(0, roadLeft));
    along = metres === roadLeft ? leg.metres : along + metres;
    state.point = {
      x: leg.from.x + Math.sin(radians(leg.headingDeg)) * along,
      y: leg.from.y + Math.cos(radians(leg.headingDeg)) * along,
    };
    const steered =
      turnBetween(state.headingDeg, leg.headingDeg) * Math.min(1, metres / 8);
    state.headingDeg = (state.headingDeg + steered + 360) % 360;
    state.speedKmh = speed * KMH;
    state.odometerKm += metres / 1000;
    const climb = (elevationAt(state.point) - height) / seconds;
    const kw = batteryKw(car, mean, (speed - before) / seconds, climb);
    drawPower(car, kw + random.noise(mean / 20), seconds);
  }

  return {
    /** Drives on for a few seconds at most. False once the car has arrived. */
    advance(seconds: number): boolean {
      const leg = legs.at(-1);
      if (!leg) {
        state.point = to;
        return false;
      }
      const speed = state.speedKmh / KMH;
      const next =
        waitS > 0
          ? Math.max(0, speed - 3 * BRAKING * seconds)
          : speedAfter(leg, speed, seconds);
      waitS -= seconds;
      move(leg, next, seconds);
      if (along >= leg.metres) {
        along -= leg.metres;
        waitS = Math.max(waitS, leg.waitS);
        legs.pop();
      }
      return true;
    },
    /** Brakes and stands in gear. */
    hold(seconds: number) {
      waitS = seconds;
    },
  };
}

export type Trip = ReturnType<typeof startTrip>;

export function park({ state }: Car) {
  state.gear = 'P';
  state.speedKmh = 0;
  state.powerKw = 0;
  state.destination = null;
}
