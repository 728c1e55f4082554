import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Measure } from '../../utils/format';
import { MeasureText, MetricTile, Row, Text, type Figure } from '../common';
import SteadyText from './SteadyText';

interface Props extends Omit<Figure, 'measure'>, Measure {
  large?: boolean;
  children?: ReactNode;
}

/** Its value is set against the right edge, so that no digit and no unit moves. */
const LiveTile = ({ value, unit, large, children, ...tile }: Props) => {
  const variant = large ? 'reading' : 'value';
  return (
    <MetricTile {...tile} measure={{ value, unit }}>
      <Row gap="xs" style={styles.value}>
        {unit ? (
          <>
            <SteadyText variant={variant}>{value}</SteadyText>
            <Text
              variant={large ? 'body' : 'tiny'}
              color="muted"
              numberOfLines={1}
            >
              {unit}
            </Text>
          </>
        ) : (
          <MeasureText measure={value} variant={variant} />
        )}
      </Row>
      {children}
    </MetricTile>
  );
};

export default memo(LiveTile);

const styles = StyleSheet.create({
  value: { alignItems: 'baseline', justifyContent: 'flex-end' },
});
