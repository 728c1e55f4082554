import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { OptionMenu, Text } from '../common';
import type { Choice } from '../common/choice';

/** A compact menu for the `action` of a SectionCard. */
const HeaderMenu = <Value,>(choice: Choice<Value>) => (
  <OptionMenu {...choice} style={styles.anchor}>
    <Text variant="pill" color="accent">
      {choice.options.find(option => option.value === choice.value)?.label}
    </Text>
  </OptionMenu>
);

export default HeaderMenu;

const styles = StyleSheet.create({ anchor: { paddingRight: space.sm } });
