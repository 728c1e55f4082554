import { HOUR, SECOND } from '../../utils/clock';
import { call, command, type Group } from '../command';
import { choice } from '../params';

const DELAYS = { now: 0, inTwoHours: 2 * HOUR, inEightHours: 8 * HOUR };

const installUpdate = command({
  id: 'installUpdate',
  icon: 'download',
  params: { delay: choice(['now', 'inTwoHours', 'inEightHours']) },
  applies: reading =>
    ['available', 'scheduled'].includes(reading?.software.updateStatus ?? ''),
  confirm: () => 'installUpdate',
  request: ({ delay }) =>
    call('schedule_software_update', { offset_sec: DELAYS[delay] / SECOND }),
});

const cancelUpdate = command({
  id: 'cancelUpdate',
  icon: 'ban',
  applies: reading => reading?.software.updateStatus === 'scheduled',
  request: () => call('cancel_software_update'),
});

const rename = command({
  id: 'rename',
  icon: 'pen',
  params: { name: { kind: 'text', maxLength: 50 } },
  present: ({ name }) => ({ name }),
  request: ({ name }) => call('set_vehicle_name', { vehicle_name: name }),
});

export const software: Group = {
  id: 'software',
  icon: 'microchip',
  rows: [installUpdate, cancelUpdate, rename],
};
