import type { TFunction } from 'i18next';
import type dashboard from '../../locales/en/dashboard.json';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Corner, Reading } from '../../types/reading';
import type { Format, Measure } from '../../utils/format';
import type { Figure } from '../common';
import { CORNERS, isPluggedIn, minutesText, stateWord } from './carStatus';

type Name = keyof typeof dashboard.figures;

function getLockHue(locked: boolean | undefined): Hue {
  if (locked === undefined) {
    return 'grey';
  }
  return locked ? 'green' : 'orange';
}

/** The tiles of each Dashboard section. A value that the car left out says so. */
export function figuresOf(reading: Reading, t: TFunction, format: Format) {
  const { battery, charging, climate, body, security, drive, route, software } =
    reading;
  const { measure } = format;
  const missing = t('common.notAvailable');

  const figure = (
    name: Name,
    icon: IconName,
    hue: Hue,
    value: Measure | string = missing,
  ): Figure => ({
    label: t(`dashboard.figures.${name}`),
    measure: value,
    icon,
    hue,
  });
  const either = (flag: boolean | undefined, yes: string, no: string) =>
    flag === undefined ? missing : flag ? yes : no;
  const toggle = (name: Name, icon: IconName, hue: Hue, on?: boolean) =>
    figure(
      name,
      icon,
      on ? hue : 'grey',
      either(on, t('common.on'), t('common.off')),
    );
  const lid = (
    name: Name,
    icon: IconName,
    open?: boolean,
    hue: Hue = 'orange',
  ) =>
    figure(
      name,
      icon,
      open ? hue : 'grey',
      either(open, t('dashboard.open'), t('dashboard.closed')),
    );

  /** "Closed" only when the car says so of all four. */
  const four = (
    name: Name,
    icon: IconName,
    flags: Partial<Record<Corner, boolean>> = {},
  ) => {
    const open = CORNERS.filter(corner => flags[corner]).length;
    const allClosed = CORNERS.every(corner => flags[corner] === false);
    return open > 0
      ? figure(name, icon, 'orange', t('dashboard.someOpen', { open }))
      : lid(name, icon, allClosed ? false : undefined);
  };

  const locks = figure(
    'locks',
    body.locked === false ? 'lock-open' : 'lock',
    getLockHue(body.locked),
    either(body.locked, t('dashboard.locked'), t('dashboard.unlocked')),
  );
  const temperatures = [
    figure(
      'inside',
      'temperature-half',
      'orange',
      measure('temperature', climate.insideTempC),
    ),
    figure(
      'outside',
      'cloud-sun',
      'sky',
      measure('temperature', climate.outsideTempC),
    ),
  ];

  return {
    glance: [locks, ...temperatures],
    battery: [
      figure(
        'level',
        'battery-three-quarters',
        'green',
        measure('percent', battery.level),
      ),
      figure(
        'usableLevel',
        'battery-half',
        'green',
        measure('percent', battery.usableLevel),
      ),
      figure(
        'ratedRange',
        'road',
        'sky',
        measure('distance', battery.ratedRangeKm, 0),
      ),
      figure(
        'estimatedRange',
        'route',
        'sky',
        measure('distance', battery.estimatedRangeKm, 0),
      ),
      figure(
        'idealRange',
        'leaf',
        'sky',
        measure('distance', battery.idealRangeKm, 0),
      ),
      toggle('batteryHeater', 'fire', 'orange', battery.heaterOn),
    ],
    charging: [
      figure(
        'chargingState',
        'plug',
        isPluggedIn(reading) ? 'green' : 'grey',
        charging.state && stateWord(t, 'chargingStates', charging.state),
      ),
      figure(
        'limit',
        'battery-full',
        'green',
        measure('percent', charging.limit),
      ),
      ...(charging.state === 'Charging'
        ? [
            figure(
              `power${charging.current ?? ''}`,
              'bolt',
              'yellow',
              measure('power', charging.powerKw),
            ),
            figure(
              'timeToLimit',
              'hourglass-half',
              'sky',
              minutesText(format, charging.minutesToFull),
            ),
          ]
        : []),
      // The car measures these at its own charger, which a DC charge bypasses.
      ...(charging.state === 'Charging' && charging.current !== 'DC'
        ? [
            figure(
              'volts',
              'wave-square',
              'purple',
              measure('voltage', charging.volts),
            ),
            figure(
              'amps',
              'gauge',
              'purple',
              measure('current', charging.amps),
            ),
          ]
        : []),
      figure(
        isPluggedIn(reading) ? 'energyAdded' : 'lastCharge',
        'charging-station',
        'yellow',
        measure('energy', charging.energyAddedKwh, 1),
      ),
      lid(
        'chargePort',
        'plug-circle-bolt',
        charging.portOpen,
        isPluggedIn(reading) ? 'green' : 'orange',
      ),
    ],
    climate: [
      ...temperatures,
      climate.keeperMode && climate.keeperMode !== 'off'
        ? figure(
            'climate',
            'fan',
            'sky',
            t(`dashboard.keeperModes.${climate.keeperMode}`),
          )
        : toggle('climate', 'fan', 'sky', climate.on),
      figure(
        'setTo',
        'sliders',
        'purple',
        measure('temperature', climate.driverTempC),
      ),
    ],
    locks: [
      locks,
      toggle('sentry', 'shield-halved', 'red', security.sentry),
      four('doors', 'door-closed', body.doors),
      four('windows', 'window-maximize', body.windows),
      lid('frontTrunk', 'car', body.frontTrunk),
      lid('rearTrunk', 'car-rear', body.rearTrunk),
      ...(reading.equipment.sunroof
        ? [lid('sunroof', 'sun', body.sunroof)]
        : []),
      ...(security.valet ? [toggle('valet', 'user-tie', 'purple', true)] : []),
    ],
    motion: [
      figure('speed', 'gauge-high', 'sky', measure('speed', drive.speedKmh)),
      figure('power', 'bolt', 'yellow', measure('power', drive.powerKw)),
    ],
    route: [
      figure(
        'distanceLeft',
        'road',
        'sky',
        measure('distance', route.distanceKm),
      ),
      figure(
        'arrivesIn',
        'clock',
        'blue',
        minutesText(format, route.minutesToArrival),
      ),
      figure(
        'socAtArrival',
        'battery-half',
        'green',
        measure('percent', route.socAtArrival),
      ),
      figure(
        'delay',
        'traffic-light',
        'orange',
        route.delayMinutes === 0
          ? t('dashboard.noDelay')
          : minutesText(format, route.delayMinutes),
      ),
    ],
    car: [
      figure(
        'odometer',
        'road',
        'blue',
        measure('distance', drive.odometerKm, 0),
      ),
      figure('version', 'microchip', 'purple', software.version),
    ],
  };
}
