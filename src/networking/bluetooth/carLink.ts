import type { Cancel } from '../../types/common';
import type { Device } from '../../types/device';
import type { Range } from '../../types/keys';
import type { BluetoothLink } from '../../types/transports';
import { CarError } from '../../utils/carError';
import { SECOND } from '../../utils/clock';
import { createEmitter } from '../../utils/emitter';
import { createQueue } from '../../utils/queue';
import type { Carrier } from '../signing/carrier';
import { firstEvent } from './firstEvent';
import { createJoiner, fragmentMessage } from './framing';
import type { Scanner } from './scanner';

const CHANNEL = {
  service: '00000211-b2d1-43f0-9b88-960cebf8b91e',
  write: '00000212-b2d1-43f0-9b88-960cebf8b91e',
  indicate: '00000213-b2d1-43f0-9b88-960cebf8b91e',
};

const REPLY_MS = 8 * SECOND;

/** A car holds about three links, and its phone keys and fobs need them too. */
const IDLE_MS = 10 * SECOND;

/** Bluetooth to one car. It connects when there is something to send. */
export function createCarLink(
  vin: string,
  { bluetooth, clock }: Pick<Device, 'bluetooth' | 'clock'>,
  scanner: Scanner,
  onRange: (range: Range) => void,
) {
  /** Null when the link ends. */
  const messages = createEmitter<Uint8Array | null>();
  const inTurn = createQueue();
  let link: BluetoothLink | undefined;
  let stopIdleTimer: Cancel | undefined;

  function close() {
    const closing = link;
    link = undefined;
    stopIdleTimer?.();
    closing?.close();
    messages.emit(null);
  }

  async function connect(): Promise<BluetoothLink> {
    const { range, deviceId } = await scanner.findCar(vin);
    onRange(range);
    if (!deviceId) {
      throw new CarError('outOfRange');
    }
    const onData = createJoiner(clock, messages.emit);
    try {
      return await bluetooth.connect(deviceId, CHANNEL, {
        onData,
        onClose: close,
      });
    } catch {
      scanner.invalidateResult(vin);
      onRange('away');
      throw new CarError('outOfRange');
    }
  }

  async function open(): Promise<BluetoothLink> {
    link ??= await connect();
    stopIdleTimer?.();
    stopIdleTimer = clock.after(IDLE_MS, close);
    return link;
  }

  async function write(to: BluetoothLink, message: Uint8Array) {
    for (const piece of fragmentMessage(message, to.mtu)) {
      await to.write(piece);
    }
  }

  const exchange = <T>(
    message: Uint8Array,
    take: (reply: Uint8Array) => T | undefined,
  ) =>
    inTurn(async () => {
      const opened = await open();
      const answer = await firstEvent<T>(clock, REPLY_MS, report => {
        const stop = messages.listen(reply => {
          const taken = reply ? take(reply) : undefined;
          if (!reply || taken !== undefined) {
            report(taken);
          }
        });
        write(opened, message).catch(() => report(undefined));
        return stop;
      });
      if (answer === undefined) {
        close();
        throw new CarError('outOfRange', { mayHaveRun: true });
      }
      return answer;
    });

  return {
    ...({ encrypts: true, lifetimeS: 5, exchange } satisfies Carrier),
    /** Lets go of the link, once the message under way has its reply. */
    release: () => inTurn(async () => close()),
    onMessage: messages.listen,
    /** Sends a message that has no reply of its own. */
    post: (message: Uint8Array) =>
      inTurn(async () => write(await open(), message)),
    /** Listens for the car, without taking one of its links. */
    async checkRange(): Promise<Range> {
      const scanned = link ? 'near' : (await scanner.findCar(vin)).range;
      // A car can stop advertising once connected, and a link can open during the scan.
      const range = link ? 'near' : scanned;
      onRange(range);
      return range;
    },
  };
}

export type CarLink = ReturnType<typeof createCarLink>;
