import type { Reading } from '../../types/reading';
import { carPosition, command, either, type Group } from '../command';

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
  name: 'window_control',
  body: (_, context) => ({ command: 'vent', ...carPosition(context) }),
});

const closeWindows = command({
  id: 'closeWindows',
  icon: 'angles-up',
  state: windowState,
  leadsTo: 'closed',
  confirm: () => 'closeWindows',
  needsPosition: (_, route) => route === 'plain',
  name: 'window_control',
  body: (_, context) => ({ command: 'close', ...carPosition(context) }),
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
  name: 'sun_roof_control',
  body: () => ({ state: 'vent' }),
});

const closeSunroof = command({
  ...sunroof,
  id: 'closeSunroof',
  icon: 'umbrella',
  leadsTo: 'closed',
  confirm: () => 'closeSunroof',
  name: 'sun_roof_control',
  body: () => ({ state: 'close' }),
});

export const windows: Group = {
  id: 'windows',
  icon: 'wind',
  rows: [
    [ventWindows, closeWindows],
    [ventSunroof, closeSunroof],
  ],
};
