import type { CarKeys } from './carKeys';

const MTU = 185;
const ADVERTISE_EVERY_MS = 500;

interface Peer {
  send(text: string): void;
  close(): void;
}

interface Mode {
  write?(piece: Buffer): void;
  end(): void;
}

function advertise(cars: CarKeys[], peer: Peer): Mode {
  const stops = cars.map(({ radio }) => {
    let stop: () => void;
    const announce = () => {
      stop = radio.clock.after(ADVERTISE_EVERY_MS, announce);
      if (radio.isAdvertising()) {
        peer.send(`found ${radio.name}`);
      }
    };
    announce();
    return () => stop();
  });
  return { end: () => stops.forEach(stop => stop()) };
}

function connect({ radio }: CarKeys, peer: Peer): Mode {
  let open = true;
  let held = Buffer.alloc(0);
  const link = {
    drop: () => peer.close(),
    deliver(message: Uint8Array) {
      const framed = Buffer.concat([Buffer.alloc(2), message]);
      framed.writeUInt16BE(message.length);
      for (let at = 0; open && at < framed.length; at += MTU - 3) {
        peer.send(`data ${framed.toString('base64', at, at + MTU - 3)}`);
      }
    },
  };
  radio.join(link);
  peer.send(`connected ${MTU}`);
  return {
    write(piece) {
      if (piece.length > MTU - 3) {
        throw new Error('A write is longer than the link allows.');
      }
      held = Buffer.concat([held, piece]);
      if (held.length >= 2 && held.length - 2 >= held.readUInt16BE()) {
        const message = held.subarray(2);
        held = Buffer.alloc(0);
        radio.receive(message, link);
      }
    },
    end() {
      open = false;
      radio.leave(link);
    },
  };
}

/**
 * The air between a phone and the cars, as a socket of text frames. The phone
 * opens with `scan` and hears `found NAME`, or with `connect NAME` and hears
 * `connected MTU`; then both ends send `data BASE64`. Nonsense ends the link.
 */
export function openBluetooth(cars: () => CarKeys[], peer: Peer) {
  let mode: Mode | undefined;

  function obey([verb, value = '']: string[]) {
    const car = cars().find(({ radio }) => radio.name === value);
    if (verb === 'data' && mode?.write) {
      mode.write(Buffer.from(value, 'base64'));
    } else if (verb === 'scan' && !mode) {
      mode = advertise(cars(), peer);
    } else if (verb === 'connect' && !mode && car?.radio.isAdvertising()) {
      mode = connect(car, peer);
    } else {
      peer.close();
    }
  }

  return {
    onMessage(text: string) {
      try {
        obey(text.split(' '));
      } catch {
        mode?.end();
        peer.close();
      }
    },
    onClose: () => mode?.end(),
  };
}
