import { outsideTempAt } from './landscape';
import type { CarState } from './state';

export const isConditioning = (state: CarState) =>
  state.climateOn || state.gear === 'D';

/** What the electronics, the heating and the cooling draw on the road. */
export const cabinKw = ({ outsideTempC }: CarState) =>
  0.35 + Math.max((14 - outsideTempC) * 0.22, (outsideTempC - 21) * 0.1, 0);

/** Moves the car's time on, and with it the weather and the cabin's temperature. */
export function passTime(state: CarState, ms: number) {
  state.t += ms;
  state.outsideTempC = outsideTempAt(state.t);
  const [target, lagMs] = isConditioning(state)
    ? [state.driverTempC, 240_000]
    : [state.outsideTempC + 3, 2_400_000];
  state.insideTempC +=
    (target - state.insideTempC) * (1 - Math.exp(-ms / lagMs));
}
