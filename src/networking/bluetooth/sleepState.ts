import type { Device } from '../../types/device';
import type { VehicleState } from '../../types/vehicle';
import type { Carrier } from '../signing/carrier';
import { createEnvelope, ENCRYPT_REPLY, SECURITY } from '../signing/envelope';

const ASLEEP = 2;

/** Asks the lock controller, which needs no key and does not wake the car. */
export function readSleepState(
  link: Carrier,
  random: Device['randomBytes'],
): Promise<VehicleState> {
  const envelope = createEnvelope(SECURITY, random);
  return link.exchange(
    envelope.wrap({ 10: { 1: {} }, 52: ENCRYPT_REPLY }),
    envelope.onReply(reply =>
      reply.message(10).message(1).number(3) === ASLEEP ? 'asleep' : 'online',
    ),
  );
}
