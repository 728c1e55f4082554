import { createPublicKey } from 'node:crypto';
import { createRandom } from '../../../dev/car/random';
import { createFakeClock } from '../../../dev/device/fakeClock';
import { createCarKeys } from '../../../dev/service/signing';
import { signatureOf } from '../../../dev/service/signing/verifier';
import { put, Received } from '../../../dev/service/signing/wire';
import { fleetCarrier } from '../../../src/networking/signing/carrier';
import {
  createKeyPair,
  publicPem,
  signingKeyOf,
} from '../../../src/networking/signing/key';
import { payloadOf } from '../../../src/networking/signing/payload';
import { createSigner } from '../../../src/networking/signing/signer';
import { CarError } from '../../../src/utils/carError';
import { MINUTE, sleep } from '../../../src/utils/clock';
import { aVehicle, VIN } from '../../support/builders';

/** A signer and a car that knows its key. `way.carry` stands for all that lies between. */
function aConversation() {
  const clock = createFakeClock(0);
  const randomBytes = createRandom(1).bytes;
  const key = signingKeyOf(createKeyPair(randomBytes));
  const agree = jest.spyOn(key, 'agree');
  const run = jest.fn(() => ({ result: true }));
  const car = createCarKeys({ vin: VIN, clock, run, isAwake: () => true });
  car.enrolFleetKey(publicPem(key));

  const faults = [];
  function answer(message) {
    const reply = car.answerFleet(message);
    faults.push(new Received(reply).inner(12).whole(2));
    return reply;
  }
  const way = { carry: answer };
  const carrier = fleetCarrier(
    { sendSigned: async (_, message) => way.carry(message) },
    aVehicle(),
  );
  const signer = createSigner(VIN, key, { clock, randomBytes });
  const send = (name, body = {}) =>
    clock.until(signer.send(carrier, payloadOf({ name, body }, 0)));
  return { clock, key, agree, run, car, faults, answer, way, send };
}

async function afterHandshake() {
  const conversation = aConversation();
  await conversation.send('flash_lights');
  conversation.run.mockClear();
  conversation.faults.length = 0;
  return conversation;
}

const faultFor = (message, code) =>
  Buffer.concat([
    put.bytes(6, new Received(message).bytes(7)),
    put.bytes(12, put.whole(2, code)),
  ]);

test('the hosted file is the PEM that OpenSSL writes', () => {
  const pem = publicPem(aConversation().key);
  expect(createPublicKey(pem).export({ type: 'spki', format: 'pem' })).toBe(
    pem,
  );
});

test('keys are agreed once for each of the car’s two, also across a restart', async () => {
  const { send, car, agree, run, faults } = aConversation();
  for (const name of [
    'door_lock',
    'honk_horn',
    'door_unlock',
    'flash_lights',
  ]) {
    await send(name);
  }
  expect(faults).toHaveLength(6);
  car.restart();
  expect(await send('door_lock')).toEqual({ ok: true });
  expect(faults.slice(6)).toEqual([15, 0]);
  expect(run).toHaveBeenCalledTimes(5);
  expect(new Set(agree.mock.results.map(({ value }) => value)).size).toBe(2);
});

test.each([
  ['charge_start', 'disconnected'],
  ['door_lock', 'closures_open'],
])('a refusal of %s keeps its reason', async (name, reason) => {
  const { send, run } = aConversation();
  run.mockReturnValue({ result: false, reason });
  expect(await send(name)).toEqual({ ok: false, reason });
});

test('a command that arrives after its time is signed again, and runs once', async () => {
  const { send, way, answer, clock, faults, run } = await afterHandshake();
  way.carry = message => {
    way.carry = answer;
    return new Promise(resolve =>
      clock.after(12_000, () => resolve(answer(message))),
    );
  };
  expect(await send('honk_horn')).toEqual({ ok: true });
  expect(faults).toEqual([17, 0]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a command damaged on its way never runs, and is given up after three tries', async () => {
  const { send, way, answer, faults, run } = await afterHandshake();
  way.carry = message =>
    answer(
      Buffer.from(
        Buffer.from(message).toString('hex').replace('2a020850', '2a020851'),
        'hex',
      ),
    );
  await expect(send('set_charge_limit', { percent: 80 })).rejects.toMatchObject(
    {
      reason: 'signatureRefused',
      mayHaveRun: false,
    },
  );
  expect(faults).toEqual([5, 5, 5]);
  expect(run).not.toHaveBeenCalled();
});

test('a command that the network delivers twice runs once', async () => {
  const { send, way, answer, faults, run } = await afterHandshake();
  way.carry = message => answer(message) && answer(message);
  await expect(send('honk_horn')).rejects.toMatchObject({ mayHaveRun: true });
  expect(faults).toEqual([0, 6]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a command delivered again after its expiry is not signed again', async () => {
  const { send, way, answer, clock, faults, run } = await afterHandshake();
  way.carry = async message => {
    way.carry = answer;
    answer(message);
    await sleep(clock, 12_000);
    return answer(message);
  };
  await expect(send('honk_horn')).rejects.toMatchObject({ mayHaveRun: true });
  expect(faults).toEqual([0, 17]);
  expect(run).toHaveBeenCalledTimes(1);
});

test('a command is not signed again after the app was suspended for ten minutes', async () => {
  const { send, way, answer, clock, run } = await afterHandshake();
  way.carry = async message => {
    way.carry = answer;
    await sleep(clock, 10 * MINUTE);
    return answer(message);
  };
  await expect(send('honk_horn')).rejects.toMatchObject({
    reason: 'commandExpired',
    mayHaveRun: false,
  });
  expect(run).not.toHaveBeenCalled();
});

test('the counter of a command that never arrived is not reused', async () => {
  const { send, way, answer } = await afterHandshake();
  way.carry = jest
    .fn(answer)
    .mockRejectedValueOnce(new CarError('unreachable'));
  await expect(send('honk_horn')).rejects.toThrow('unreachable');
  await send('honk_horn');
  const counters = way.carry.mock.calls
    .map(([message]) => new Received(message))
    .filter(request => request.has(13))
    .map(request => signatureOf(request).counter);
  expect(counters).toEqual([2, 3]);
});

test.each([
  [6, 'signatureRefused', true],
  [2, 'carFault', true],
  [11, 'carFault', true],
  [25, 'carFault', true],
  [4, 'keyUnknown', false],
  [21, 'mobileAccessOff', false],
])('fault %i is final, as %s', async (code, reason, mayHaveRun) => {
  const { send, way } = await afterHandshake();
  way.carry = jest.fn(message => faultFor(message, code));
  await expect(send('honk_horn')).rejects.toMatchObject({ reason, mayHaveRun });
  expect(way.carry).toHaveBeenCalledTimes(1);
});

test('a reply that cannot be read leaves the outcome open', async () => {
  const { send, way, answer, run } = await afterHandshake();
  way.carry = message => answer(message).subarray(0, 40);
  await expect(send('honk_horn')).rejects.toMatchObject({
    reason: 'badReply',
    mayHaveRun: true,
  });
  expect(run).toHaveBeenCalledTimes(1);
});

test('a lost handshake means that nothing ran', async () => {
  const { send, way } = aConversation();
  way.carry = () =>
    Promise.reject(new CarError('timeout', { mayHaveRun: true }));
  await expect(send('honk_horn')).rejects.toMatchObject({
    reason: 'timeout',
    mayHaveRun: false,
  });
});
