import type { TFunction } from 'i18next';
import type { Worded } from './params';

type Meaning = Worded<'reasons'>;

/** Refusals that say the car is already as asked. They count as success. */
const BENIGN: [RegExp, Meaning][] = [
  [/^(is_charging|requested|already_started)$/, 'alreadyCharging'],
  [/^not_charging$/, 'notCharging'],
  [/^complete$/, 'complete'],
  [/^already_/, 'alreadySo'],
];

const REFUSALS: [RegExp, Meaning][] = [
  [/^$/, 'none'],
  [/^disconnected$/, 'unplugged'],
  [/^no_power$/, 'noPower'],
  [/^cable_connected$/, 'cableConnected'],
  [/^non_motorized_charge_port$/, 'manualPort'],
  [/^car_wash$/, 'carWash'],
  [/^not_allowed$/, 'notNow'],
  [/^not_supported$/, 'notSupported'],
  [/^low_soc$/, 'lowBattery'],
  [/^cabin_comfort_remote_settings/, 'climateOff'],
  [/^too_far_from_vehicle$/, 'tooFar'],
  [/^could_not_wake_buses$/, 'stillWaking'],
  [/^incorrect_pin$/, 'wrongPin'],
  [/^closures_open$/, 'somethingOpen'],
  [/^not_in_park$/, 'notParked'],
  [/^(unauthorized|disabled_for_user)$/, 'notPermitted'],
  [/^not_allowed_over_transport$/, 'wrongRoute'],
];

/** What the car meant by a refusal. The list is open: an unknown one is quoted. */
export function readRefusal(reason: string, t: TFunction) {
  // Cars part the same words with spaces, hyphens, or one or two underscores.
  const spelling = reason
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');
  const meaningIn = (list: typeof BENIGN) =>
    list.find(([pattern]) => pattern.test(spelling))?.[1];
  const benign = meaningIn(BENIGN);
  const meaning = benign ?? meaningIn(REFUSALS) ?? 'other';
  return {
    benign: benign !== undefined,
    text: t(`controls.reasons.${meaning}`, { reason }),
  };
}
