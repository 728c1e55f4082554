import { createHash } from 'node:crypto';
import { createDomains, type SignedCar } from './domains';
import { createKeyList } from './keyList';
import { Received } from './wire';

const MOST_LINKS = 3;

/** The phone's end of a Bluetooth link, in whole messages. */
interface Link {
  deliver(message: Uint8Array): void;
  drop(): void;
}

/** All of one car that deals in keys: its key list, its verifiers and its radio. */
export function createCarKeys(car: SignedCar) {
  const keys = createKeyList(car.clock);
  const links = new Set<Link>();
  const digest = createHash('sha1').update(car.vin).digest('hex');
  let nearby = true;
  let replyLoss: 'none' | 'armed' | 'due' = 'none';

  const run: SignedCar['run'] = (name, body, route) => {
    if (replyLoss === 'armed' && route === 'bluetooth') {
      replyLoss = 'due';
    }
    return car.run(name, body, route);
  };
  const domains = createDomains({ ...car, run }, keys);

  function receive(message: Uint8Array, link: Link) {
    const request = new Received(message);
    if (request.has(1)) {
      keys.request(request, link.deliver);
    } else if (car.isAwake() || request.inner(6).whole(1) === 2) {
      const reply = domains.answer(message, 'bluetooth');
      if (replyLoss === 'due') {
        replyLoss = 'none';
      } else {
        link.deliver(reply);
      }
    }
  }

  return {
    ...keys.owner,
    status: () => ({ ...keys.status(), nearby, links: links.size }),
    answerFleet: (message: Uint8Array) => domains.answer(message, 'fleet'),
    /** Starts a new epoch in both domains. */
    restart: domains.restart,
    /** The next command over Bluetooth runs, and its reply never arrives. */
    loseNextReply() {
      replyLoss = 'armed';
    },
    /** Whether the phone is within Bluetooth range. */
    setNearby(value: boolean) {
      nearby = value;
      if (!nearby) {
        links.forEach(link => link.drop());
        links.clear();
      }
    },
    radio: {
      clock: car.clock,
      name: `S${digest.slice(0, 16)}C`,
      isAdvertising: () => nearby && links.size < MOST_LINKS,
      join: (link: Link) => links.add(link),
      leave: (link: Link) => links.delete(link),
      receive,
    },
  };
}

export type CarKeys = ReturnType<typeof createCarKeys>;
