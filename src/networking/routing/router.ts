import type { CarsState } from '../../store/carsStore';
import type { wakeCar } from '../../store/wakeCar';
import type { CarApi, CommandRequest } from '../../types/carApi';
import type { CommandRoute } from '../../types/commandLog';
import type { Device } from '../../types/device';
import type {
  CommandRouter,
  RouteChoice,
  RoutePlan,
} from '../../types/routing';
import type { Vehicle } from '../../types/vehicle';
import { CarError, type CarErrorReason } from '../../utils/carError';
import type { Radio } from '../bluetooth/radio';
import { readSleepState } from '../bluetooth/sleepState';
import { fleetCarrier } from '../signing/carrier';
import { SECURITY } from '../signing/envelope';
import { FORMS } from '../signing/forms';
import type { SigningKey } from '../signing/key';
import type { Keyring } from '../signing/keyring';
import { payloadOf } from '../signing/payload';
import { createSigner, type Signer } from '../signing/signer';
import { chooseRoute, type Ways } from './chooseRoute';

interface RouterParts {
  device: Pick<Device, 'clock' | 'randomBytes'>;
  api: CarApi;
  radio: Radio;
  keyring: Keyring;
  waysTo(vehicle: Vehicle): Ways;
  wakeCar: typeof wakeCar;
  overInternet: Pick<CarsState, 'checkState' | 'wake'>;
  /** Told of each failure, since some of them change the ways to the car. */
  learn(
    vin: string,
    route: CommandRoute,
    reason: CarErrorReason,
  ): Promise<void>;
}

export function createRouter(parts: RouterParts): CommandRouter {
  const { device, api, radio, keyring, overInternet, waysTo } = parts;
  const signers = new WeakMap<SigningKey, Record<string, Signer>>();

  const choose = (vehicle: Vehicle, name: string) =>
    chooseRoute(name, waysTo(vehicle));
  const stateOf = ({ vin }: Vehicle) =>
    readSleepState(radio.linkTo(vin), device.randomBytes);

  async function internetPlan(
    { vin }: Vehicle,
    choice: RouteChoice,
  ): Promise<RoutePlan> {
    return choice.route
      ? {
          ...choice,
          wakeFirst: (await overInternet.checkState(vin)) !== 'online',
        }
      : choice;
  }

  function signerFor(vin: string, key: SigningKey) {
    const byVin = signers.get(key) ?? {};
    signers.set(key, byVin);
    return (byVin[vin] ??= createSigner(vin, key, device));
  }

  async function deliver(
    vehicle: Vehicle,
    route: CommandRoute,
    request: CommandRequest,
  ) {
    if (route === 'plain') {
      const reply = await api.sendCommand(vehicle, request);
      if (!reply.ok && reply.reason === 'unsigned_cmds_hardlocked') {
        throw new CarError('signingRequired');
      }
      return reply;
    }
    const { vin } = vehicle;
    const payload = payloadOf(request, device.clock.now());
    return route === 'fleet'
      ? signerFor(vin, await keyring.fleetKey()).send(
          fleetCarrier(api, vehicle),
          payload,
        )
      : signerFor(vin, await keyring.carKey(vin)).send(
          radio.linkTo(vin),
          payload,
        );
  }

  const send: CommandRouter['send'] = async (vehicle, route, request) => {
    try {
      return await deliver(vehicle, route, request);
    } catch (error) {
      if (!(error instanceof CarError)) {
        throw new CarError('badRequest');
      }
      // If the lesson cannot be saved, the next command teaches it again.
      await parts
        .learn(vehicle.vin, route, error.reason)
        .catch(() => undefined);
      throw error;
    }
  };

  return {
    choose,
    send,
    async plan(vehicle, name) {
      const choice = choose(vehicle, name);
      if (choice.route !== 'bluetooth') {
        return internetPlan(vehicle, choice);
      }
      try {
        const asleep = (await stateOf(vehicle)) !== 'online';
        return {
          ...choice,
          wakeFirst: asleep && FORMS[name]?.domain !== SECURITY,
        };
      } catch {
        return internetPlan(
          vehicle,
          chooseRoute(name, { ...waysTo(vehicle), range: 'away' }),
        );
      }
    },
    async wake(vehicle, route) {
      if (route !== 'bluetooth') {
        return overInternet.wake(vehicle.vin);
      }
      const nudge = async () => {
        await send(vehicle, route, { name: 'wake_up', body: {} });
        return stateOf(vehicle);
      };
      return parts.wakeCar(device.clock, nudge, () => stateOf(vehicle));
    },
  };
}
