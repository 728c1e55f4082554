import { bytesToHex } from '@noble/hashes/utils.js';
import {
  infotainmentAction,
  securityAction,
} from '../../dev/service/signing/actions';
import { Received } from '../../dev/service/signing/wire';
import { FORMS } from '../../src/networking/signing/forms';
import { payloadOf } from '../../src/networking/signing/payload';
import { referenceText } from '../support/reference';

const { commands } = JSON.parse(
  referenceText('signing', 'command-payloads.json'),
);
const offered = commands.filter(({ name }) => name in FORMS);

/** The file gives these two levels as the wire counts them: one above the REST body. */
const restBody = body =>
  Object.fromEntries(
    Object.entries(body).map(([key, value]) => [
      key,
      ['cop_temp', 'seat_cooler_level'].includes(key) ? value - 1 : value,
    ]),
  );

describe.each(offered)(
  '$name $body',
  ({ name, body, nowSeconds = 0, domain, payloadHex }) => {
    test('is encoded byte for byte', () => {
      const payload = payloadOf(
        { name, body: restBody(body) },
        nowSeconds * 1000,
      );
      expect([payload.domain, bytesToHex(payload.bytes)]).toEqual([
        domain,
        payloadHex,
      ]);
    });

    test('is the same command to the stand-in car', () => {
      const actionOf = domain === 2 ? securityAction : infotainmentAction;
      expect(actionOf(new Received(Buffer.from(payloadHex, 'hex')))[0]).toBe(
        name,
      );
    });
  },
);
