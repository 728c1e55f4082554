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
const CONSENT_TIMEOUT_MS = 2 * MINUTE;

export const factsOf = (services: KeyServices, vin: string): CarFacts => ({
  reading: services.cars.getState().snapshots[vin]?.[0]?.reading,
  garage: settingsOf(services.settings.getState(), vin).garage,
});

async function refreshReading(
  { cars }: KeyServices,
  vin: string,
  route: CommandRoute,
) {
  const read = cars.getState().refreshCar(vin);
  // Bluetooth works without a network, and then uses the last stored reading.
  await (route === 'bluetooth' ? Promise.allSettled([read]) : read);
}

/** All that comes before sending. Rejects with `Cancelled` if the owner declines. */
export async function prepareCommand(
  services: KeyServices,
  { vehicle, command, values, ask }: Order,
  report: (step: Step) => void,
): Promise<CommandRoute> {
  const { t, cars, clock, router } = services;
  const format = services.formatFor(vehicle.vin);
  const wording = createWording(t, format);
  const getFacts = () => factsOf(services, vehicle.vin);
  let consentAt = clock.now();

  async function requestConsent(question: Question | undefined) {
    if (question) {
      report('asking');
      // The active car may have changed since the command was started.
      if (!(await ask({ ...question, carName: format.carName(vehicle) }))) {
        throw new Cancelled();
      }
      consentAt = clock.now();
      report('sending');
    }
  }

  const initialFacts = getFacts();
  if (!appliesTo(command, initialFacts.reading)) {
    throw new NotSent(t('controls.reasons.notSupported'));
  }
  await requestConsent(wording.confirmation(command, values, initialFacts));

  const plan = await router.plan(vehicle, command.name);
  if (!plan.route) {
    throw new NotSent(t(`keys.noRoute.${plan.reason}`));
  }
  if (plan.wakeFirst) {
    if (!cars.getState().waking.includes(vehicle.vin)) {
      await requestConsent(wording.question('wake'));
    }
    report('waking');
    if (!(await router.wake(vehicle, plan.route))) {
      throw new NotSent(t('controls.failures.didNotWake'));
    }
    report('sending');
  }

  const needsPosition = command.needsPosition?.(values, plan.route);
  if (needsPosition || command.needsFreshReading?.(values)) {
    await refreshReading(services, vehicle.vin, plan.route);
  }
  const facts = getFacts();
  if (needsPosition && !facts.reading?.drive.position) {
    throw new NotSent(t('controls.failures.noPosition'));
  }
  const hasNewQuestion =
    command.confirm?.(values, facts) && !command.confirm(values, initialFacts);
  const hasNewWarning =
    command.warning?.(facts) && !command.warning(initialFacts);
  if (hasNewQuestion || hasNewWarning) {
    await requestConsent(wording.confirmation(command, values, facts));
  }
  if (clock.now() - consentAt > CONSENT_TIMEOUT_MS) {
    throw new NotSent(t('controls.failures.tooLate'));
  }
  return plan.route;
}
