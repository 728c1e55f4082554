import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createFakeClock } from '../../dev/device/fakeClock';
import {
  createJoiner,
  fragmentMessage,
} from '../../src/networking/bluetooth/framing';
import { nameStemOf } from '../../src/networking/bluetooth/scanner';
import { readSleepState } from '../../src/networking/bluetooth/sleepState';
import {
  enrolmentRefusal,
  enrolmentRequest,
} from '../../src/networking/signing/enrolment';
import { FORMS } from '../../src/networking/signing/forms';
import { signingKeyOf } from '../../src/networking/signing/key';
import { payloadOf } from '../../src/networking/signing/payload';
import { createSigner } from '../../src/networking/signing/signer';
import { referenceText } from '../support/reference';

const { vin, lifetimeSeconds, keys, exchanges, enrolment, bluetooth } =
  JSON.parse(referenceText('signing', 'transcripts.json'));
const { phone, ...carKeys } = keys;
const key = signingKeyOf(phone);

const SLEEP_STATES = {
  VEHICLE_SLEEP_STATUS_AWAKE: 'online',
  VEHICLE_SLEEP_STATUS_ASLEEP: 'asleep',
};

/** What the caller must get when this step of the car's is the last one read. */
const outcomeOf = ({ expect: label, payload }) =>
  ({
    ready: undefined,
    success: payload?.vehicleStatus
      ? SLEEP_STATES[payload.vehicleStatus.vehicleSleepStatus]
      : { ok: true },
    refused: {
      ok: false,
      reason:
        payload?.actionStatus?.resultReason?.plainText ??
        payload?.nominalError?.genericError
          .replace('GENERICERROR_', '')
          .toLowerCase(),
    },
    notEnrolled: 'keyUnknown',
    failed: 'roleTooWeak',
    retry: 'a further request',
    discard: 'a further reply',
    keepWaiting: 'a further reply',
  })[label];

/** Plays the car's steps, and gives the phone the random bytes of its own. */
function replay(steps, clock) {
  const left = [...steps];
  const fromPhone = steps.filter(step => step.from === 'phone');
  const random = fromPhone
    .flatMap(step => [step.address, step.uuid, step.nonce])
    .filter(Boolean);
  const command = fromPhone.find(step => step.kind === 'command');
  const sent = [];
  const carrier = {
    encrypts: command?.signatureType === 5,
    lifetimeS: lifetimeSeconds,
    async exchange(message, take) {
      sent.push([clock.now(), bytesToHex(message)]);
      left.shift();
      while (left[0]?.from === 'car') {
        const answer = take(hexToBytes(left.shift().hex));
        if (answer !== undefined) {
          return answer;
        }
      }
      throw new Error('No reply was taken.');
    },
  };
  const randomBytes = () => hexToBytes(random.shift());
  const signer = createSigner(vin, key, { clock, randomBytes }, command?.flags);
  const calls = {
    sessionRequest: ({ domain }) => signer.greet(carrier, domain),
    unsignedRequest: () => readSleepState(carrier, randomBytes),
    command: step =>
      signer.send(
        carrier,
        step.name in FORMS
          ? payloadOf(step, 0)
          : { domain: step.domain, bytes: hexToBytes(step.payloadHex) },
      ),
  };
  return { left, sent, fromPhone, calls };
}

test.each(exchanges)('exchange $name', async ({ steps }) => {
  const clock = createFakeClock(0);
  const { left, sent, fromPhone, calls } = replay(steps, clock);
  while (left.length > 0) {
    const [step] = left;
    await clock.advance(step.atMs - clock.now());
    const outcome = await clock
      .until(calls[step.kind](step))
      .catch(error => error.reason ?? error);
    expect(outcome).toEqual(outcomeOf(steps.at(-left.length - 1)));
  }
  expect(sent).toEqual(
    fromPhone.map(step => [step.atMs, step.ascendingHex ?? step.hex]),
  );
});

test.each(Object.entries(carKeys))('the secret shared with %s', (_, car) => {
  expect(bytesToHex(key.agree(hexToBytes(car.publicKey)))).toBe(car.sharedKey);
});

test.each(enrolment.requests)(
  'enrolment in role $role, form $formFactor',
  request => {
    const platform = { 6: 'ios', 7: 'android' }[request.formFactor];
    expect(bytesToHex(enrolmentRequest(key, request.role, platform))).toBe(
      request.ascendingHex,
    );
  },
);

test.each(enrolment.resultPayloads)(
  'enrolment result $payloadHex',
  ({ payload, payloadHex }) => {
    const [word] = JSON.stringify(payload).match(/FULL|DENIED|TIMED_OUT/) ?? [];
    expect(enrolmentRefusal(hexToBytes(payloadHex))).toBe(
      { FULL: 'listFull', DENIED: 'denied', TIMED_OUT: 'noCard' }[word],
    );
  },
);

test('the advertised name', () => {
  expect(`${nameStemOf(vin)}C`).toBe(bluetooth.localName);
});

test('a message is cut up for the link', () => {
  const pieces = fragmentMessage(
    hexToBytes(bluetooth.send.messageHex),
    bluetooth.mtu,
  );
  expect(pieces.map(piece => bytesToHex(piece))).toEqual(bluetooth.send.chunks);
});

test.each(bluetooth.receive)(
  'joining: $about',
  async ({ chunks, delayBeforeMs, messages }) => {
    const clock = createFakeClock(0);
    const joined = [];
    const receive = createJoiner(clock, message =>
      joined.push(bytesToHex(message)),
    );
    for (const [index, chunk] of chunks.entries()) {
      await clock.advance(delayBeforeMs[index]);
      receive(hexToBytes(chunk));
    }
    expect(joined).toEqual(messages);
  },
);
