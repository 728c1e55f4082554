import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countValues } from '../../analysis/rawData/rows';
import type { RawNode } from '../../analysis/rawData/tree';
import { useLargeText } from '../../hooks/useLargeText';
import type { Hue } from '../../theme';
import {
  Badge,
  Icon,
  RowIcon,
  Text,
  Touchable,
  type IconName,
} from '../common';
import type { TouchableProps } from '../common/Touchable';

const GROUPS = new Map<string, [IconName, Hue]>([
  ['charge_state', ['bolt', 'green']],
  ['climate_state', ['fan', 'sky']],
  ['drive_state', ['location-arrow', 'blue']],
  ['gui_settings', ['display', 'purple']],
  ['vehicle_config', ['screwdriver-wrench', 'orange']],
  ['vehicle_state', ['car', 'red']],
  ['charge_schedule_data', ['calendar-days', 'green']],
  ['preconditioning_schedule_data', ['calendar-days', 'sky']],
  ['superchargers', ['charging-station', 'red']],
  ['destination_charging', ['plug', 'green']],
  ['release_notes', ['file-lines', 'sky']],
]);

interface Props extends TouchableProps {
  node: RawNode;
  top: boolean;
  open: boolean;
}

const BranchLine = ({ node, top, open, ...press }: Props) => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const [icon, hue] = GROUPS.get(node.key) ?? ['code', 'grey'];
  const count = countValues(node.children);
  return (
    <Touchable
      aria-label={`${node.key}, ${t('rawData.values', { count })}`}
      aria-expanded={open}
      {...press}
    >
      {top && <RowIcon name={icon} color={hue} />}
      <Text variant="strong" style={styles.key}>
        {node.key}
      </Text>
      {!isLargeText && <Badge label={String(count)} />}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} />
    </Touchable>
  );
};

export default BranchLine;

const styles = StyleSheet.create({
  key: { flex: 1, minWidth: 0 },
});
