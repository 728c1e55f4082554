import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { Choice } from './choice';
import OptionMenu from './OptionMenu';
import Row from './Row';
import Text from './Text';
import { useFieldStyle } from './useFieldStyle';

const Dropdown = <T,>(choice: Choice<T>) => {
  const { label, options, value } = choice;
  return (
    <OptionMenu {...choice} style={useFieldStyle()}>
      <Row wrap spread style={styles.words}>
        <Text color="muted">{label}</Text>
        <Text variant="strong">
          {options.find(option => option.value === value)?.label}
        </Text>
      </Row>
    </OptionMenu>
  );
};

export default Dropdown;

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.xs },
});
