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
import { createJoiner, toPieces } from './framing';
import type { LookFor } from './scanner';

const CHANNEL = {
  service: '00000211-b2d1-43f0-9b88-960cebf8b91e',
  write: '00000212-b2d1-43f0-9b88-960cebf8b91e',
  indicate: '00000213-b2d1-43f0-9b88-960cebf8b91e',
};

const SEARCH_MS = 4 * SECOND;
const REPLY_MS = 8 * SECOND;

/** A car holds about three links, and its phone keys and fobs need them too. */
const IDLE_MS = 10 * SECOND;

/** Bluetooth to one car. It connects when there is something to send. */
export function createCarLink(
  vin: string,
  { bluetooth, clock }: Pick<Device, 'bluetooth' | 'clock'>,
  lookFor: LookFor,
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

  async function search(): Promise<{ range: Range; id?: string }> {
    const state = await bluetooth.prepare().catch(() => 'off' as const);
    if (state !== 'ready') {
      return { range: state };
    }
    const id = await firstEvent<string>(clock, SEARCH_MS, seen =>
      lookFor(vin, seen),
    );
    return { id, range: id || link ? 'near' : 'away' };
  }

  async function connectTo(id: string) {
    const onData = createJoiner(clock, messages.emit);
    try {
      return await bluetooth.connect(id, CHANNEL, { onData, onClose: close });
    } catch {
      return undefined;
    }
  }

  async function connect(): Promise<BluetoothLink> {
    const { id, range } = await search();
    const opened = id ? await connectTo(id) : undefined;
    onRange(id && !opened ? 'away' : range);
    if (!opened) {
      throw new CarError('outOfRange');
    }
    return opened;
  }

  async function open(): Promise<BluetoothLink> {
    link ??= await connect();
    stopIdleTimer?.();
    stopIdleTimer = clock.after(IDLE_MS, close);
    return link;
  }

  async function write(to: BluetoothLink, message: Uint8Array) {
    for (const piece of toPieces(message, to.mtu)) {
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
      const range = link ? 'near' : (await search()).range;
      onRange(range);
      return range;
    },
  };
}

export type CarLink = ReturnType<typeof createCarLink>;
