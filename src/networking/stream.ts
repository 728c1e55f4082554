import { strFromU8 } from 'fflate';
import type { CarStream, StreamEvent } from '../types/carApi';
import type { OpenSocket, Socket } from '../types/transports';
import { toPosition } from '../utils/geo';
import { fieldsOf, parseFields, present, type Fields } from './fields';
import { gearOf, odometerOf } from './reading/drive';
import type { TokenSource } from './tokens';
import type { Wire } from './wire';

const COLUMNS =
  'speed,odometer,soc,elevation,est_heading,est_lat,est_lng,power,shift_state,range,est_range,heading';

/** A row holds the time, then the columns in the order subscribed. */
const CELLS = ['time', ...COLUMNS.split(',')];

function updateIn(frame: Fields): StreamEvent | undefined {
  const cells = frame.text('value')?.split(',') ?? [];
  const row = fieldsOf(
    Object.fromEntries(CELLS.map((name, index) => [name, cells[index]])),
  );
  const t = row.number('time');
  // In a truncated row, a partial `odometer` or a missing `shift_state` would parse as valid.
  if (!t || cells.length < CELLS.length) {
    return undefined;
  }
  const values = present({
    ...toPosition(row.number('est_lat'), row.number('est_lng')),
    speedKmh: row.km('speed'),
    powerKw: row.number('power'),
    soc: row.number('soc'),
    elevationM: row.number('elevation'),
    headingDeg: row.number('est_heading') ?? row.number('heading'),
    odometerKm: odometerOf(row),
    gear: gearOf(row),
    ratedRangeKm: row.km('range'),
  });
  return { type: 'sample', sample: { t, coarse: true, ...values } };
}

function errorIn(frame: Fields): StreamEvent {
  if (frame.text('error_type') === 'vehicle_disconnected') {
    return { type: 'carDisconnected' };
  }
  if (/^Can't validate/i.test(frame.text('value') ?? '')) {
    return { type: 'closed', cause: 'tokenRefused' };
  }
  const ofCar = frame.text('error_type') === 'vehicle_error';
  return { type: 'closed', cause: ofCar ? 'carError' : 'socket' };
}

/** A greeting, which a bad token gets too, is no event. */
export function parseFrame(data: string | Uint8Array): StreamEvent | undefined {
  // Frames are ASCII. Decoding them as UTF-8 would throw on a corrupt byte.
  const text = typeof data === 'string' ? data : strFromU8(data, true);
  const frame = parseFields(text);
  const read = frame.choice('msg_type', {
    'data:update': updateIn,
    'data:error': errorIn,
  });
  return read?.(frame);
}

export function createStreams(
  { hosts, vault }: Wire,
  token: TokenSource,
  openSocket: OpenSocket,
) {
  let refusedToken: string | undefined;

  return (
    tag: string | null,
    onEvent: (event: StreamEvent) => void,
  ): CarStream => {
    let socket: Socket | undefined;
    let usedToken: string | undefined;
    let opened = false;
    let over = false;

    function close() {
      over = true;
      socket?.close();
      socket = undefined;
    }

    function report(event: StreamEvent | undefined) {
      if (!event || over) {
        return;
      }
      if (event.type === 'closed') {
        close();
        if (event.cause === 'tokenRefused') {
          refusedToken = usedToken;
        }
      }
      onEvent(event);
    }
    const fail = () => report({ type: 'closed', cause: 'socket' });

    async function subscribe() {
      usedToken = await token();
      socket?.send(
        JSON.stringify({
          msg_type: 'data:subscribe_oauth',
          token: usedToken,
          value: COLUMNS,
          tag,
        }),
      );
    }

    async function connect() {
      await token(refusedToken);
      const { realm = 'world' } = await vault.open();
      if (over) {
        return;
      }
      socket = openSocket(hosts.owner[realm].stream, {
        onOpen() {
          opened = true;
          subscribe().catch(fail);
        },
        onMessage: data => report(parseFrame(data)),
        onClose: fail,
      });
    }

    connect().catch(fail);
    return {
      subscribeAgain() {
        if (opened && !over) {
          subscribe().catch(fail);
        }
      },
      close,
    };
  };
}
