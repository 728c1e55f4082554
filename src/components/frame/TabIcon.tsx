import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import { Icon, type IconName } from '../common';

export const TAB_PILL = { width: 56, height: 32 };

interface Props {
  name: IconName;
  focused: boolean;
}

const TabIcon = ({ name, focused }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.tint }]}>
      <Icon name={name} size={18} color={focused ? 'accent' : 'muted'} />
    </View>
  );
};

export default TabIcon;

const styles = StyleSheet.create({
  pill: {
    ...TAB_PILL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
