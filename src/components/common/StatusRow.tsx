import type { ReactNode } from 'react';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Caption from './Caption';
import Row from './Row';
import RowIcon from './RowIcon';
import { useSurface } from './useSurface';

export interface StatusRowProps {
  label: string;
  value?: string;
  note?: string;
  icon?: IconName;
  hue?: Hue;
  trailing?: ReactNode;
}

const StatusRow = ({
  label,
  value,
  note,
  icon,
  hue,
  trailing,
}: StatusRowProps) => (
  <Row gap="md" style={useSurface('tile')}>
    {icon && <RowIcon name={icon} color={hue} />}
    <Caption title={label} notes={[value, note]} />
    {trailing}
  </Row>
);

export default StatusRow;
