import { StyleSheet, View } from 'react-native';
import { speedLegend } from '../../analysis/geometry/routeLines';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import type { Format } from '../../utils/format';
import { Row, Stack, Text } from '../common';

const SpeedLegend = ({ format }: { format: Format }) => {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs" style={styles.legend}>
      {speedLegend(format.units).map(({ hue, from }) => (
        <Stack key={hue} gap="xs" style={styles.step}>
          <View style={[styles.bar, { backgroundColor: colors[hue] }]} />
          <Text variant="tiny" color="muted">
            {from}
          </Text>
        </Stack>
      ))}
      <Text variant="tiny" color="muted">
        {format.unit('speed')}
      </Text>
    </Row>
  );
};

export default SpeedLegend;

const styles = StyleSheet.create({
  legend: { alignItems: 'flex-end', paddingHorizontal: space.sm },
  step: { flex: 1 },
  bar: { height: 4, borderRadius: radius.full },
});
