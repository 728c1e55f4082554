import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../theme';
import type { Measure } from '../../utils/format';
import { MeasureText, Row, Text } from '../common';
import SteadyText from './SteadyText';

interface Props extends Measure {
  variant: TextVariant;
}

/** A changing value with its unit. */
const SteadyMeasure = ({ value, unit, variant }: Props) =>
  unit ? (
    <Row gap="xs" style={styles.measure}>
      <SteadyText variant={variant}>{value}</SteadyText>
      <Text
        variant={variant === 'reading' ? 'body' : 'tiny'}
        color="muted"
        numberOfLines={1}
      >
        {unit}
      </Text>
    </Row>
  ) : (
    <MeasureText measure={value} variant={variant} />
  );

export default memo(SteadyMeasure);

const styles = StyleSheet.create({ measure: { alignItems: 'baseline' } });
