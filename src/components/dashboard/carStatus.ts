import type { TFunction } from 'i18next';
import type { Corner, Reading } from '../../types/reading';
import type { Format } from '../../utils/format';
import { isKnown } from '../../utils/numbers';

export const CORNERS: Corner[] = [
  'frontLeft',
  'frontRight',
  'rearLeft',
  'rearRight',
];

export const isPluggedIn = ({ charging }: Reading): boolean =>
  ![undefined, 'Disconnected', 'Unknown'].includes(charging.state);

/** Our word for one of the car's states. One that is new to us shows as the car spells it. */
export function stateWord(
  t: TFunction,
  kind: 'chargingStates' | 'updateStates',
  state: string,
): string {
  const words: Record<string, string> = t(`dashboard.${kind}`, {
    returnObjects: true,
  });
  return words[state] ?? state;
}

export const minutesText = (format: Format, minutes?: number): string =>
  format.duration(isKnown(minutes) ? minutes * 60 : null);

/** What the car is doing, in a few words. */
export function activityOf(
  reading: Reading,
  t: TFunction,
  format: Format,
): string {
  const { drive, charging } = reading;
  const parts: (string | false)[] = [];
  if (drive.gear && drive.gear !== 'P') {
    parts.push(
      t('dashboard.driving'),
      isKnown(drive.speedKmh) && format.text('speed', drive.speedKmh),
    );
  } else if (charging.state && isPluggedIn(reading)) {
    parts.push(stateWord(t, 'chargingStates', charging.state));
  } else {
    parts.push(t('dashboard.parked'));
  }
  if (charging.state === 'Charging' && charging.minutesToFull) {
    parts.push(
      t('dashboard.timeLeft', {
        time: minutesText(format, charging.minutesToFull),
      }),
    );
  }
  return parts.filter(Boolean).join(' · ');
}

/** All that the drawing shows in colour, in words. */
export function alertsOf({ body, tyres }: Reading, t: TFunction): string[] {
  const atCorners = (
    what: 'door' | 'window' | 'tyre',
    flags?: Partial<Record<Corner, boolean>>,
  ) =>
    CORNERS.filter(corner => flags?.[corner]).map(corner =>
      t(`dashboard.alerts.${what}`, {
        corner: t(`dashboard.corners.${corner}`),
      }),
    );
  return [
    ...atCorners('tyre', tyres.warning),
    ...atCorners('door', body.doors),
    ...atCorners('window', body.windows),
    ...(['frontTrunk', 'rearTrunk', 'sunroof'] as const)
      .filter(part => body[part])
      .map(part =>
        t('dashboard.alerts.part', { part: t(`dashboard.figures.${part}`) }),
      ),
  ];
}
