import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typeScale, type TextVariant } from '../../theme';
import type { Measure } from '../../utils/format';
import { MeasureText, Row, Text } from '../common';

/** Upper bounds of Poppins' glyph widths, in ems. */
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 0.3;

function getMaxWidthEm(value: string): number {
  const separatorCount = value.match(/[.,\s]/g)?.length ?? 0;
  return (
    (value.length - separatorCount) * DIGIT_WIDTH +
    separatorCount * SEPARATOR_WIDTH
  );
}

interface Props extends Measure {
  variant: TextVariant;
}

/** A changing value whose unit stays still, although Poppins has no tabular figures. */
const FixedWidthMeasure = ({ value, unit, variant }: Props) => {
  const { fontScale } = useWindowDimensions();
  if (!unit) {
    return <MeasureText measure={value} variant={variant} />;
  }
  const isLarge = variant === 'reading';
  const minWidth =
    getMaxWidthEm(value) * typeScale[variant].fontSize * fontScale;
  return (
    <Row gap="xs" style={styles.measure}>
      <Text
        variant={variant}
        style={[styles.value, { minWidth }, isLarge && styles.largeValue]}
      >
        {value}
      </Text>
      <Text variant={isLarge ? 'body' : 'tiny'} color="muted" numberOfLines={1}>
        {unit}
      </Text>
    </Row>
  );
};

export default memo(FixedWidthMeasure);

const styles = StyleSheet.create({
  measure: { alignItems: 'baseline' },
  value: { flexShrink: 0 },
  largeValue: { textAlign: 'right' },
});
