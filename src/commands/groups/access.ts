import type { Reading } from '../../types/reading';
import { command, either, type Group } from '../command';
import { triggerGarage } from '../garage';
import { flag } from '../params';

const lockState = ({ body }: Reading) =>
  either(body.locked, 'locked', 'unlocked');

export const lock = command({
  id: 'lock',
  icon: 'lock',
  state: lockState,
  leadsTo: 'locked',
  name: 'door_lock',
});

export const unlock = command({
  id: 'unlock',
  icon: 'lock-open',
  state: lockState,
  leadsTo: 'unlocked',
  confirm: () => 'unlock',
  name: 'door_unlock',
});

const horn = command({
  id: 'horn',
  icon: 'bullhorn',
  name: 'honk_horn',
});

const lights = command({
  id: 'lights',
  icon: 'lightbulb',
  name: 'flash_lights',
});

const trunk = (end: 'front' | 'rear') =>
  command({
    id: `${end}Trunk`,
    icon: end === 'front' ? 'car' : 'car-rear',
    applies: reading => reading?.equipment.remoteTrunks !== false,
    state: ({ body }) => either(body[`${end}Trunk`], 'open', 'closed'),
    confirm: () => `${end}Trunk`,
    name: 'actuate_trunk',
    body: () => ({ which_trunk: end }),
  });

export const frontTrunk = trunk('front');

const sentry = command({
  id: 'sentry',
  icon: 'shield-halved',
  params: { on: flag },
  // A car without the cameras reports neither field.
  applies: reading =>
    !reading ||
    (reading.equipment.sentry ?? reading.security.sentry !== undefined),
  present: ({ security }) => ({ on: security.sentry }),
  confirm: ({ on }) => !on && 'sentryOff',
  name: 'set_sentry_mode',
  body: ({ on }) => ({ on }),
});

export const access: Group = {
  id: 'access',
  icon: 'key',
  rows: [
    [lock, unlock, horn, lights],
    [frontTrunk, trunk('rear'), triggerGarage],
    sentry,
  ],
};
