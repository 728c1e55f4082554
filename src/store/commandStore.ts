import { createStore } from 'zustand/vanilla';
import type { Command } from '../commands/command';
import { schemaOf, withoutSecrets, type Values } from '../commands/params';
import type { KeyServices } from '../services/keys';
import { SECOND } from '../utils/clock';
import { followCommandPath, type Outcome } from './commandPath';
import { factsOf, type Order, type Step } from './prepareCommand';

/** A car in Bluetooth range can answer between the two taps. */
const DOUBLE_TAP_MS = 500;
const RESULT_SHOWN_MS = 6 * SECOND;

/** The last use of one control. */
export interface Attempt {
  /** What the control says. Undefined once there is nothing more to say. */
  phase?: Step | Outcome['result'];
  /** Never a PIN. */
  values: Values;
  startedAt: number;
  endedAt?: number;
  succeeded?: boolean;
}

interface CommandState {
  attempts: Record<string, Attempt>;
  /** Null if declined or a double tap. Rejects only for values that break the rules. */
  run(order: Order): ReturnType<typeof followCommandPath>;
}

/** Each of the car's schedules is a control of its own. */
export const attemptKey = (vin: string, command: Command, values: Values) =>
  [vin, command.id, values.id].join();

export const createCommandStore = (services: KeyServices) =>
  createStore<CommandState>()((set, get) => ({
    attempts: {},

    async run({ vehicle, command, values: given, ask }) {
      const { clock } = services;
      const key = attemptKey(vehicle.vin, command, given);
      const startedAt = clock.now();
      const last = get().attempts[key];
      if (
        last &&
        (!last.endedAt || Math.abs(startedAt - last.startedAt) < DOUBLE_TAP_MS)
      ) {
        return null;
      }

      const { reading } = factsOf(services, vehicle.vin);
      const values = schemaOf(command.params, given, reading).parse(given);
      const shown = withoutSecrets(command.params, values);
      const show = (progress: Partial<Attempt>) =>
        set({
          attempts: {
            ...get().attempts,
            [key]: { values: shown, startedAt, ...progress },
          },
        });

      show({ phase: 'sending' });
      const outcome = await followCommandPath(
        services,
        { vehicle, command, values, ask },
        phase => show({ phase }),
      );
      const end = {
        endedAt: clock.now(),
        succeeded: outcome?.result === 'done',
      };
      show({ ...end, phase: outcome?.result });
      clock.after(RESULT_SHOWN_MS, () => {
        if (get().attempts[key]?.startedAt === startedAt) {
          show(end);
        }
      });
      return outcome;
    },
  }));
