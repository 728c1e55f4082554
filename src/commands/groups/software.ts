import { HOUR, SECOND } from '../../utils/clock';
import { command, type Group } from '../command';
import { choice } from '../params';

const DELAYS = { now: 0, inTwoHours: 2 * HOUR, inEightHours: 8 * HOUR };

const installUpdate = command({
  id: 'installUpdate',
  icon: 'download',
  params: { delay: choice(['now', 'inTwoHours', 'inEightHours']) },
  applies: reading =>
    ['available', 'scheduled'].includes(reading?.software.updateStatus ?? ''),
  confirm: () => 'installUpdate',
  name: 'schedule_software_update',
  body: ({ delay }) => ({ offset_sec: DELAYS[delay] / SECOND }),
});

const cancelUpdate = command({
  id: 'cancelUpdate',
  icon: 'ban',
  applies: reading => reading?.software.updateStatus === 'scheduled',
  name: 'cancel_software_update',
});

const rename = command({
  id: 'rename',
  icon: 'pen',
  params: { name: { kind: 'text', maxLength: 50 } },
  present: ({ name }) => ({ name }),
  name: 'set_vehicle_name',
  body: ({ name }) => ({ vehicle_name: name }),
});

export const software: Group = {
  id: 'software',
  icon: 'microchip',
  headline(reading, t) {
    const { updateStatus: status, updateVersion: version } =
      reading?.software ?? {};
    return status === 'available' || status === 'scheduled'
      ? [t(`controls.headlines.${status}`), version].filter(Boolean).join(' · ')
      : t('controls.headlines.software');
  },
  rows: [installUpdate, cancelUpdate, rename],
};
