import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Dot from './Dot';
import Icon from './Icon';

interface Props {
  icon: IconName;
  hue?: Hue;
  size?: number;
  dot?: Hue;
}

const Avatar = ({ icon, hue = 'green', size = 40, dot }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.well,
          { backgroundColor: colors[hue] },
        ]}
      />
      <Icon name={icon} size={size * 0.44} color={hue} />
      {dot && (
        <View style={[styles.ring, { backgroundColor: colors.card }]}>
          <Dot hue={dot} />
        </View>
      )}
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  well: { borderRadius: radius.full, opacity: 0.14 },
  ring: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    borderRadius: radius.full,
  },
});
