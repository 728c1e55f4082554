import { requestOf } from '../commands/command';
import { withoutSecrets } from '../commands/params';
import { readRefusal } from '../commands/reasons';
import type { KeyServices } from '../services/keys';
import type { CommandLogEntry, CommandRoute } from '../types/commandLog';
import { CarError } from '../utils/carError';
import { SECOND } from '../utils/clock';
import { errorText } from '../utils/errorText';
import { Cancelled } from '../utils/job';
import {
  factsOf,
  NotSent,
  prepareCommand,
  type Order,
  type Step,
} from './prepareCommand';

export interface Outcome {
  result: 'done' | 'failed' | 'unconfirmed';
  /** In plain words. */
  reason: string | null;
}

/** A car reports a change a moment after it has accepted the command. */
const SETTLE_MS = SECOND;
const PIN_MASK = '••••';

function failureOf({ t, clock }: KeyServices, error: unknown): Outcome {
  const reason =
    error instanceof NotSent ? error.message : errorText(error, t, clock.now());
  return { result: 'failed', reason };
}

/** Sends once, whatever happens: trunks and garage doors toggle. */
async function deliver(
  services: KeyServices,
  { vehicle, command, values }: Order,
  route: CommandRoute,
): Promise<Outcome> {
  const { t, clock, router, device } = services;
  try {
    const request = requestOf(command, values, {
      reading: factsOf(services, vehicle.vin).reading,
      now: clock.now(),
      locale: device.region.locale,
    });
    const reply = await router.send(vehicle, route, request);
    if (reply.ok) {
      return { result: 'done', reason: null };
    }
    const { benign, text } = readRefusal(reply.reason, t);
    return { result: benign ? 'done' : 'failed', reason: text };
  } catch (error) {
    return error instanceof CarError && error.mayHaveRun
      ? { result: 'unconfirmed', reason: t('controls.failures.notConfirmed') }
      : failureOf(services, error);
  }
}

const pendingEntry = (
  { newId, clock }: KeyServices,
  { vehicle, command, values }: Order,
  route: CommandRoute | null,
): CommandLogEntry => ({
  id: newId(),
  vin: vehicle.vin,
  command: command.id,
  params: withoutSecrets(command.params, values),
  route,
  sentAt: clock.now(),
  result: 'pending',
  reason: null,
});

const endOf = ({ result, reason }: Outcome) =>
  ({ result: result === 'done' ? 'ok' : 'failed', reason }) as const;

const succeeds = (write: Promise<void>) =>
  write.then(
    () => true,
    () => false,
  );

/** The service's error text may echo the request body, and is written to the log. */
function redactPin(outcome: Outcome, { values: { pin } }: Order): Outcome {
  return typeof pin === 'string' && outcome.reason
    ? { ...outcome, reason: outcome.reason.split(pin).join(PIN_MASK) }
    : outcome;
}

/** Writes nothing if `entry.vin` was deleted while its command was pending. */
async function saveEntry(
  { cars, database }: KeyServices,
  entry: CommandLogEntry,
) {
  if (cars.getState().vehicles.some(({ vin }) => vin === entry.vin)) {
    await database.commandLog.save(entry);
  }
}

/**
 * The one way to the car: confirm, wake, send, log, read the state again.
 * Null if the owner declines. Never rejects, and a full disk stops no command.
 */
export async function followCommandPath(
  services: KeyServices,
  order: Order,
  report: (step: Step) => void,
): Promise<(Outcome & { logged: boolean }) | null> {
  const { clock, cars, database } = services;

  let route: CommandRoute;
  try {
    route = await prepareCommand(services, order, report);
  } catch (error) {
    if (error instanceof Cancelled) {
      return null;
    }
    const failure = failureOf(services, error);
    const entry = { ...pendingEntry(services, order, null), ...endOf(failure) };
    return { ...failure, logged: await succeeds(saveEntry(services, entry)) };
  }

  const entry = pendingEntry(services, order, route);
  const begun = await succeeds(saveEntry(services, entry));
  const outcome = redactPin(await deliver(services, order, route), order);
  const ended = await succeeds(
    database.commandLog.finish(entry.id, endOf(outcome)),
  );
  // The cars store keeps a failed read, for the screen to show.
  clock.after(SETTLE_MS, () =>
    Promise.allSettled([cars.getState().refreshCar(entry.vin)]),
  );
  return { ...outcome, logged: begun && ended };
}
