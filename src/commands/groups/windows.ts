import type { Reading } from '../../types/reading';
import { call, carPosition, command, either, type Group } from '../command';

function windowState({ body }: Reading) {
  const known = Object.values(body.windows ?? {}).filter(
    open => open !== undefined,
  );
  return known.length > 0
    ? either(known.includes(true), 'open', 'closed')
    : undefined;
}

const ventWindows = command({
  id: 'ventWindows',
  icon: 'angles-down',
  state: windowState,
  leadsTo: 'open',
  request: (_, context) =>
    call('window_control', { command: 'vent', ...carPosition(context) }),
});

const closeWindows = command({
  id: 'closeWindows',
  icon: 'angles-up',
  state: windowState,
  leadsTo: 'closed',
  confirm: () => 'closeWindows',
  needsPosition: (_, route) => route === 'plain',
  request: (_, context) =>
    call('window_control', { command: 'close', ...carPosition(context) }),
});

const sunroof = {
  applies: (reading?: Reading) => reading?.equipment.sunroof,
  state: ({ body }: Reading) => either(body.sunroof, 'open', 'closed'),
};

const ventSunroof = command({
  ...sunroof,
  id: 'ventSunroof',
  icon: 'cloud-sun',
  leadsTo: 'open',
  request: () => call('sun_roof_control', { state: 'vent' }),
});

const closeSunroof = command({
  ...sunroof,
  id: 'closeSunroof',
  icon: 'umbrella',
  leadsTo: 'closed',
  confirm: () => 'closeSunroof',
  request: () => call('sun_roof_control', { state: 'close' }),
});

export const windows: Group = {
  id: 'windows',
  icon: 'wind',
  rows: [
    [ventWindows, closeWindows],
    [ventSunroof, closeSunroof],
  ],
};
