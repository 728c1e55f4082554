import type { Connection } from '../types/carApi';
import type { BilledCall, FleetMeter } from '../types/fleet';
import { CarError, failedWith, type CarErrorReason } from '../utils/carError';
import { endpointOf } from './endpoints';
import { reasonOf, refusalOf } from './refusals';
import { moveRegion } from './region';
import type { TokenSource } from './tokens';
import { jsonHeaders, succeeded, type Reply } from './transport';
import type { Wire } from './wire';

export interface Call {
  /** Under `/api/1`. */
  path: string;
  /** Makes it a POST. */
  body?: object;
  billed?: BilledCall;
  /** Whether the Fleet API's monthly cap stops it. */
  capped?: boolean;
  /** Statuses with a meaning of their own on this route. None reached the car. */
  refusals?: Record<number, CarErrorReason>;
}

/** Makes signed-in calls over one connection, and gives each reply's text. */
export function createCaller(
  wire: Wire,
  connection: Connection,
  token: TokenSource,
  meter?: FleetMeter,
) {
  const { hosts, vault, send } = wire;

  async function attempt(call: Call, accessToken: string): Promise<Reply> {
    const { api } = endpointOf(hosts, connection, await vault.open());
    const reply = await send(`${api}/api/1${call.path}`, {
      method: call.body ? 'POST' : 'GET',
      headers: jsonHeaders(accessToken),
      body: JSON.stringify(call.body),
      acts: call.billed === 'command',
    }).catch(error => {
      // The service bills a call whose reply was lost, and the cap must not miss it.
      if (call.billed && failedWith(error, 'timeout')) {
        meter?.count(call.billed);
      }
      throw error;
    });
    if (call.billed && reply.status < 500) {
      meter?.count(call.billed);
    }
    return reply;
  }

  return async (call: Call): Promise<string> => {
    if (call.capped && meter?.capReached()) {
      throw new CarError('capReached');
    }
    const first = await token();
    let reply = await attempt(call, first);
    if (reasonOf(reply) === 'tokenRefused') {
      reply = await attempt(call, await token(first));
    }
    const misplaced = connection === 'fleet' && reply.status === 421;
    if (misplaced && (await moveRegion(wire, reply))) {
      reply = await attempt(call, await token());
    }
    if (succeeded(reply)) {
      return reply.text;
    }
    const reason = call.refusals?.[reply.status];
    throw reason
      ? new CarError(reason)
      : refusalOf(reply, call.billed === 'command');
  };
}
