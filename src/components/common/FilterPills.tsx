import { ScrollView, StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import type { Choice } from './choice';
import Pill from './Pill';
import Row from './Row';

interface Props<T> extends Choice<T> {
  /** Shares out the width and wraps, in place of scrolling sideways. */
  fill?: boolean;
}

const FilterPills = <T,>({
  label,
  options,
  value,
  onChange,
  fill,
  disabled,
}: Props<T>) => {
  const isLargeText = useLargeText();
  const hasEqualWidths = options.length === 2 && !isLargeText;
  const pills = (
    <Row role="radiogroup" aria-label={label} wrap={fill}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          compact={fill}
          style={fill && [styles.share, hasEqualWidths && styles.equalWidth]}
        />
      ))}
    </Row>
  );
  return fill ? (
    pills
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
};

export default FilterPills;

const styles = StyleSheet.create({
  share: { flexGrow: 1, maxWidth: '100%' },
  equalWidth: { flexBasis: 0 },
  scroller: { flexGrow: 0 },
});
