import { createQueue } from '../../src/utils/queue';
import { positionOf } from '../car/landscape';
import { CARS } from '../car/profiles';
import { createFakeClock } from '../device/fakeClock';
import { createCarService } from '../service';
import { nodeHandlers } from '../service/node';
import type { ServiceReport } from './protocol';

const VINS = Object.values(CARS).map(car => car.vin);

/** The stand-in service, on a clock that the page moves. */
export function createLedService(start: number) {
  const clock = createFakeClock(start);
  const service = createCarService(clock);
  const { control } = service;
  const held = new Set<Request>();
  const inTurn = createQueue();
  let ride = CARS.s.vin;

  async function fetch(request: Request) {
    // Until its body is here, a request is still on the wire.
    await request.clone().arrayBuffer();
    const release = () => held.delete(request);
    held.add(request);
    request.signal.addEventListener('abort', release);
    return service.fetch(request).finally(release);
  }

  function fix() {
    ride = [ride, ...VINS].find(vin => control.state(vin).gear === 'D') ?? ride;
    const { point, speedKmh } = control.state(ride);
    return { ...positionOf(point), speedKmh, accuracyM: 8 };
  }

  return {
    ...nodeHandlers({ ...service, fetch }),
    control,
    /** Never moves the clock back. */
    moveTo: (time: number) =>
      inTurn(async (): Promise<ServiceReport> => {
        await clock.advance(Math.max(0, time - clock.now()));
        return { now: clock.now(), held: held.size, fix: fix() };
      }),
  };
}
