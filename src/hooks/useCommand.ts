import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Command } from '../commands/command';
import type { Values } from '../commands/params';
import { attemptKey } from '../store/commandStore';
import type { Vehicle } from '../types/vehicle';
import { useSnapshot } from './useCars';
import { useConfirm } from './useConfirm';
import { useRoutes } from './useRoutes';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** All that a control shows, and its way to the car. `schedule` picks one of a list. */
export function useCommand(
  vehicle: Vehicle,
  command: Command,
  schedule?: Values,
) {
  const { t } = useTranslation();
  const { commands, settings, formatFor } = useServices();
  const wording = useWording();
  const ask = useConfirm();
  const toast = useToast();
  const routeOf = useRoutes(vehicle);
  const { reading, takenAt = 0 } = useSnapshot(vehicle.vin) ?? {};
  const key = attemptKey(vehicle.vin, command, schedule ?? {});
  const attempt = useStore(commands, state => state.attempts[key]);

  /** Shows the result in a toast, and gives whether the car took the command. */
  async function send(values: Values = {}): Promise<boolean> {
    const outcome = await commands
      .getState()
      .run({ vehicle, command, values, ask });
    if (!outcome) {
      return false;
    }
    const { result, reason, logged } = outcome;
    const message = [reason, !logged && t('controls.failures.notLogged')]
      .filter(Boolean)
      .join(' ');
    const done = result === 'done';
    const title = reason
      ? wording.label(command)
      : wording.done(command, values);
    const car = formatFor(vehicle.vin).carName(vehicle);
    const isActiveCar = settings.getState().activeVin === vehicle.vin;
    toast[done ? 'success' : 'error'](
      isActiveCar ? title : t('controls.otherCarResult', { car, title }),
      message,
    );
    return done;
  }

  const busy = !!attempt && !attempt.endedAt;
  // What was sent stands until the car has been read again.
  const ahead =
    busy || (attempt?.succeeded && takenAt <= (attempt.endedAt ?? 0));
  const reported = schedule ?? (reading && command.present?.(reading));
  const values: Values = { ...reported, ...(ahead && attempt.values) };
  const state =
    command.state && ((reading && command.state(reading)) ?? 'unknown');

  return {
    command,
    reading,
    values,
    state,
    phase: attempt?.phase,
    label: wording.label(command),
    status:
      attempt?.phase === 'done' && command.id === 'garage'
        ? t('controls.phases.signalSent')
        : attempt?.phase && t(`controls.phases.${attempt.phase}`),
    busy,
    disabled: !routeOf(command.name).route,
    send,
  };
}

export type Control = ReturnType<typeof useCommand>;
