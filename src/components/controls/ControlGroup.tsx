import { useTranslation } from 'react-i18next';
import { commandsOf } from '../../commands/catalogue';
import type { Group } from '../../commands/command';
import { useSnapshot } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import type { Hue } from '../../theme';
import type { Vehicle } from '../../types/vehicle';
import { Badge, CollapsibleCard, SectionCard } from '../common';
import ControlRow from './ControlRow';

const HUES: Record<Group['id'], Hue> = {
  access: 'green',
  climate: 'sky',
  charging: 'green',
  seats: 'orange',
  windows: 'sky',
  moreClimate: 'sky',
  schedules: 'green',
  parkedPower: 'green',
  media: 'purple',
  drivers: 'orange',
  software: 'blue',
};

interface Props {
  vehicle: Vehicle;
  group: Group;
  collapsible?: boolean;
}

const ControlGroup = ({ vehicle, group, collapsible }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = useSnapshot(vehicle.vin)?.reading;
  const headline = group.headline?.(reading, t, format) || undefined;
  const hue = HUES[group.id];
  const card = {
    title: t(`controls.groups.${group.id}`),
    icon: group.icon,
    hue,
    children: group.rows.map(row => (
      <ControlRow
        key={commandsOf(row)[0]?.id}
        vehicle={vehicle}
        hue={hue}
        row={row}
      />
    )),
  };

  return collapsible ? (
    <CollapsibleCard {...card} subtitle={headline} />
  ) : (
    <SectionCard {...card} action={!!headline && <Badge label={headline} />} />
  );
};

export default ControlGroup;
