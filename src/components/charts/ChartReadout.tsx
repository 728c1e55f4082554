import { StyleSheet } from 'react-native';
import { space, type Hue } from '../../theme';
import { Dot, Row, Text } from '../common';

interface Props {
  unit?: string;
  /** Where the chart was touched. */
  label?: string;
  values?: { hue: Hue; text: string }[];
}

/** The line above a plot, where no finger covers it. */
const ChartReadout = ({ unit, label, values = [] }: Props) => (
  <Row spread style={styles.line}>
    <Text variant="label" color="muted" style={styles.unit}>
      {unit}
    </Text>
    <Row wrap style={styles.readout}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {values.map(({ hue, text }, index) => (
        <Row key={index} gap="xs">
          <Dot hue={hue} />
          <Text variant="pill">{text}</Text>
        </Row>
      ))}
    </Row>
  </Row>
);

export default ChartReadout;

const styles = StyleSheet.create({
  line: { minHeight: 20, paddingHorizontal: space.sm },
  unit: { flexShrink: 0 },
  readout: { flex: 1, justifyContent: 'flex-end' },
});
