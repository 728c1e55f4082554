import type { ReactNode } from 'react';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import CaptionRow from './CaptionRow';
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
  <CaptionRow
    title={label}
    notes={[value, note]}
    leading={icon && <RowIcon name={icon} color={hue} />}
    trailing={trailing}
    style={useSurface('tile')}
  />
);

export default StatusRow;
