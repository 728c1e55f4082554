import { appliesTo } from '../commands/catalogue';
import type { CarFacts, Command } from '../commands/command';
import type { Values } from '../commands/params';
import { createWording, type Question } from '../commands/wording';
import type { KeyServices } from '../services/keys';
import type { CommandRoute } from '../types/commandLog';
import type { Vehicle } from '../types/vehicle';
import { MINUTE } from '../utils/clock';
import { Cancelled } from '../utils/job';
import { settingsOf } from './settingsStore';

/** A command, and the way back to the owner who gave it. */
export interface Order {
  vehicle: Vehicle;
  command: Command;
  values: Values;
  ask(question: Question): Promise<boolean>;
}

export type Step = 'asking' | 'waking' | 'sending';

/** Its message says why, in plain words. */
export class NotSent extends Error {}

/** A suspended app can resume a wake hours later, when nobody expects a trunk to move. */
const CONSENT_LASTS_MS = 2 * MINUTE;

export const factsOf = (services: KeyServices, vin: string): CarFacts => ({
  reading: services.cars.getState().snapshots[vin]?.[0]?.reading,
  garage: settingsOf(services.settings.getState(), vin).garage,
});

async function locate(services: KeyServices, vin: string, route: CommandRoute) {
  const read = services.cars.getState().refreshCar(vin);
  // Beside the car, with no network, its last known position has to do.
  await (route === 'bluetooth' ? Promise.allSettled([read]) : read);
  if (!factsOf(services, vin).reading?.drive.position) {
    throw new NotSent(services.t('controls.failures.noPosition'));
  }
}

/** All that comes before sending. Rejects with `Cancelled` if the owner declines. */
export async function prepareCommand(
  services: KeyServices,
  { vehicle, command, values, ask }: Order,
  report: (step: Step) => void,
): Promise<CommandRoute> {
  const { t, clock, router } = services;
  const wording = createWording(t, services.formatFor(vehicle.vin));
  const car = () => factsOf(services, vehicle.vin);
  let consentAt = clock.now();

  async function consent(question: Question | undefined) {
    if (question) {
      report('asking');
      if (!(await ask(question))) {
        throw new Cancelled();
      }
      consentAt = clock.now();
      report('sending');
    }
  }

  if (!appliesTo(command, car().reading)) {
    throw new NotSent(t('controls.reasons.notSupported'));
  }
  const warned = command.warning?.(car());
  await consent(wording.confirmation(command, values, car()));

  const plan = await router.plan(vehicle, command.name);
  if (!plan.route) {
    throw new NotSent(t(`keys.noRoute.${plan.reason}`));
  }
  if (plan.wakeFirst) {
    await consent(wording.question('wake'));
    report('waking');
    if (!(await router.wake(vehicle, plan.route))) {
      throw new NotSent(t('controls.failures.didNotWake'));
    }
    report('sending');
  }

  if (command.needsPosition?.(values, plan.route)) {
    await locate(services, vehicle.vin, plan.route);
  }
  if (!warned && command.warning?.(car())) {
    await consent(wording.confirmation(command, values, car()));
  }
  if (clock.now() - consentAt > CONSENT_LASTS_MS) {
    throw new NotSent(t('controls.failures.tooLate'));
  }
  return plan.route;
}
