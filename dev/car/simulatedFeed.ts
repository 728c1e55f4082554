import type { Cancel, Clock } from '../../src/types/common';
import { vehicleData } from './data';
import type { Feed } from './feed';
import { frameOf, gaugesOf } from './gauges';
import { TICK_MS, type SimulatedCar } from './simulatedCar';

export function simulatedFeed(car: SimulatedCar, clock: Clock): Feed {
  const isOnline = () => car.presence() === 'online';
  const gauges = () => gaugesOf(car.now(), Math.floor(clock.now()));
  return {
    lingers: false,
    presence: car.presence,
    read() {
      if (!isOnline()) {
        return null;
      }
      car.touch();
      return vehicleData(car.now(), gauges());
    },
    watch(report) {
      if (!isOnline()) {
        return null;
      }
      let last = '';
      let cancel: Cancel;
      const tick = () => {
        cancel = clock.after(TICK_MS, tick);
        const current = gauges();
        const cells = Object.values(frameOf(current)).join();
        if (isOnline() && cells !== last) {
          last = cells;
          report(current);
        }
      };
      tick();
      return () => cancel();
    },
  };
}
