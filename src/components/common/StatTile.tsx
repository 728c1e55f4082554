import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { spokenAsOne, type Figure } from './figure';
import HueBar from './HueBar';
import Icon from './Icon';
import MeasureText from './MeasureText';
import Row from './Row';
import Text from './Text';
import { useSurface } from './useSurface';

interface Props extends Figure {
  note?: string;
}

const StatTile = ({ label, measure, icon, hue = 'green', note }: Props) => {
  const cramped = useCramped();
  return (
    <Row
      {...spokenAsOne(label, measure, note)}
      style={[useSurface('tile'), styles.tile]}
    >
      <HueBar hue={hue} />
      <View style={styles.words}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Row spread gap="xs">
          <MeasureText measure={measure} />
          {icon && !cramped && <Icon name={icon} size={16} color={hue} />}
        </Row>
        {!!note && (
          <Text variant="label" color="muted">
            {note}
          </Text>
        )}
      </View>
    </Row>
  );
};

export default StatTile;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingLeft: 10 },
  words: { flex: 1 },
});
