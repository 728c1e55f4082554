import { toByteArray } from 'base64-js';
import { z } from 'zod';
import type { CommandReply } from '../types/carApi';
import type { Vehicle, VehicleState } from '../types/vehicle';
import { CarError } from '../utils/carError';
import { vehicleFromVin } from '../utils/vin';
import { parseFields, type Fields } from './fields';

const stateOf = (summary: Fields): VehicleState =>
  summary.choice('state', { online: 'online', asleep: 'asleep' }) ?? 'offline';

/** Home batteries and wall chargers are listed too, and have no VIN. */
function carsIn(product: Fields, now: number): Vehicle[] {
  const vin = product.text('vin');
  const id = product.id('id_s') ?? product.id('id');
  if (!vin || !id) {
    return [];
  }
  const car = vehicleFromVin(vin);
  const state = stateOf(product);
  const signing = product.text('command_signing');
  return [
    {
      ...car,
      id,
      streamId: product.id('vehicle_id') ?? null,
      displayName: product.text('display_name') ?? null,
      state,
      needsSigning: signing ? signing === 'required' : car.needsSigning,
      lastSeenAt: state === 'online' ? now : null,
    },
  ];
}

export function parseList(text: string, now: number) {
  const reply = parseFields(text);
  const products = reply.list('response');
  if (!products) {
    throw new CarError('badReply');
  }
  return {
    cars: products.flatMap(product => carsIn(product, now)),
    pages: reply.group('pagination').number('pages') ?? 1,
  };
}

export function parseState(text: string): VehicleState {
  const summary = parseFields(text).group('response');
  if (!summary.exists) {
    throw new CarError('badReply');
  }
  return stateOf(summary);
}

export function parseCommandReply(text: string): CommandReply {
  const reply = parseFields(text).group('response');
  const ok = reply.flag('result');
  if (ok === undefined) {
    throw new CarError('badReply', { mayHaveRun: true });
  }
  // The reason has also been seen under a key named `string`.
  const reason = reply.text('reason') ?? reply.text('string') ?? '';
  return ok ? { ok } : { ok, reason };
}

export function parseSignedReply(text: string): Uint8Array {
  const { data } = z.base64().safeParse(parseFields(text).text('response'));
  if (!data) {
    throw new CarError('badReply', { mayHaveRun: true });
  }
  return toByteArray(data);
}
