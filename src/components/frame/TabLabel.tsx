import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../common';
import { useRouteTitle } from './useRouteTitle';

interface Props {
  routeName: string;
  focused: boolean;
}

/** Five labels fill a narrow phone, so they hardly grow and they use the tab's padding. */
const TabLabel = ({ routeName, focused }: Props) => (
  <Text
    variant="tiny"
    color={focused ? 'accent' : 'muted'}
    maxFontSizeMultiplier={1.1}
    style={styles.label}
  >
    {useRouteTitle(routeName)}
  </Text>
);

export default TabLabel;

const styles = StyleSheet.create({
  label: { marginTop: 3, marginHorizontal: -space.md, letterSpacing: -0.3 },
});
