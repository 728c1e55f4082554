import { equalBytes } from '@noble/curves/utils.js';
import type { Device } from '../../types/device';
import { encode, ifIntact, type Fields, type Message } from './proto';

/** The car's lock controller, which answers over Bluetooth while the car sleeps. */
export const SECURITY = 2;
/** The car's main computer. */
export const INFOTAINMENT = 3;

export type Domain = typeof SECURITY | typeof INFOTAINMENT;

/** The flag that asks for an encrypted reply. */
export const ENCRYPT_REPLY = 2;

export interface Payload {
  domain: Domain;
  bytes: Uint8Array;
}

/**
 * The addressing of one request. The lock controller does not say which request
 * it answers, so each one comes from a new address.
 */
export function createEnvelope(domain: Domain, random: Device['randomBytes']) {
  const address = random(16);
  const uuid = random(16);
  return {
    uuid,
    wrap: (content: Message) =>
      encode({ 6: { 1: domain }, 7: { 2: address }, 51: uuid, ...content }),
    /** Lets through to `read` only what is addressed to this request. */
    onReply: <T>(read: (reply: Fields) => T | undefined) =>
      ifIntact(reply =>
        equalBytes(reply.message(6).bytes(2), address)
          ? read(reply)
          : undefined,
      ),
  };
}

export const faultOf = (reply: Fields) => reply.message(12).number(2);
