import { command, type Group } from '../command';
import { flag } from '../params';

const lowPower = command({
  id: 'lowPower',
  icon: 'leaf',
  params: { on: flag },
  // It suspends Sentry Mode and cabin overheat protection.
  confirm: ({ on }) => on && 'lowPowerOn',
  name: 'set_low_power_mode',
  body: ({ on }) => ({ enable: on }),
});

const accessoryPower = command({
  id: 'accessoryPower',
  icon: 'plug-circle-check',
  params: { on: flag },
  name: 'keep_accessory_power_mode',
  body: ({ on }) => ({ enable: on }),
});

/** Both commands exist only in signed form, and the car reports neither state. */
export const parkedPower: Group = {
  id: 'parkedPower',
  icon: 'car-battery',
  headline: (_, t) => t('controls.headlines.parkedPower'),
  rows: [lowPower, accessoryPower],
};
