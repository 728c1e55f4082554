import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveVehicle } from '../../hooks/useCars';
import { useConnection } from '../../hooks/useConnection';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Dot, Row, Text } from '../common';
import { BAR_TEXT } from './HeaderBar';

/** The active car's state. With no way to the service, nobody knows it. */
const StatusPill = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vehicle = useActiveVehicle();
  const { offline } = useConnection();
  if (!vehicle) {
    return null;
  }
  const online = !offline && vehicle.state === 'online';
  const state = t(
    offline ? 'frame.unknownState' : `common.states.${vehicle.state}`,
  );
  return (
    <Row
      accessible
      role="status"
      aria-label={t('frame.carState', { state })}
      style={[styles.pill, { borderColor: colors.tileBorder }]}
    >
      <Dot hue={online ? 'green' : 'grey'} hollow={offline} />
      <Text variant="label" {...BAR_TEXT}>
        {state}
      </Text>
    </Row>
  );
};

export default StatusPill;

const styles = StyleSheet.create({
  pill: {
    minHeight: 30,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
