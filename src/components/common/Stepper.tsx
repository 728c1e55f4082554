import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isKnown } from '../../utils/numbers';
import IconButton from './IconButton';
import MeasureText from './MeasureText';
import { snap, type RangeProps } from './range';
import Row from './Row';
import Text from './Text';

const Stepper = ({
  label,
  value,
  min,
  max,
  step = 1,
  format,
  onChange,
  disabled,
}: RangeProps) => {
  const { t } = useTranslation();
  const current = value ?? min;
  const move = (by: number) => onChange(snap(current + by, min, max, step));
  return (
    <Row spread wrap>
      <Text variant="strong">{label}</Text>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={disabled || current <= min}
          onPress={() => move(-step)}
        />
        <View aria-live="polite" style={styles.value}>
          <MeasureText
            measure={isKnown(value) ? format(value) : t('common.notAvailable')}
          />
        </View>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          disabled={disabled || current >= max}
          onPress={() => move(step)}
        />
      </Row>
    </Row>
  );
};

export default Stepper;

const styles = StyleSheet.create({
  value: { minWidth: 68, alignItems: 'center' },
});
