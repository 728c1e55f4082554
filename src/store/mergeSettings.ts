import type { SettingsState } from './settingsStore';

/**
 * Fills one set of settings from another. A restore never arms automatic start
 * or answers for this phone's permissions.
 */
export function mergeSettings(
  here: SettingsState,
  backedUp: SettingsState,
  winner: 'here' | 'backup',
): Partial<SettingsState> {
  const [first, second] =
    winner === 'here' ? [here, backedUp] : [backedUp, here];
  const cars = Object.entries({ ...second.cars, ...first.cars }).map(
    ([vin, car]) => [
      vin,
      { ...second.cars[vin], ...car, autoStart: here.cars[vin]?.autoStart },
    ],
  );
  return {
    cars: Object.fromEntries(cars),
    lastUsed: first.lastUsed ?? second.lastUsed,
    currency: first.currency ?? second.currency,
    appearance: first.appearance,
  };
}
