import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { spokenAsOne, type Figure } from './figure';
import Icon from './Icon';
import MeasureText from './MeasureText';
import Row from './Row';
import Text from './Text';
import { useSurface } from './useSurface';

interface Props extends Figure {
  /** Drawn in place of the measure, which screen readers still speak. */
  children?: ReactNode;
}

const MetricTile = ({
  label,
  measure,
  icon,
  hue = 'green',
  children,
}: Props) => {
  const variant = useCramped() ? 'strong' : 'value';
  return (
    <View
      {...spokenAsOne(label, measure)}
      style={[useSurface('smallTile'), styles.tile]}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={11} color={hue} />}
        <Text variant="label" color="muted">
          {label}
        </Text>
      </Row>
      {children ?? <MeasureText measure={measure} variant={variant} />}
    </View>
  );
};

export default MetricTile;

const styles = StyleSheet.create({
  tile: { gap: 2 },
});
