import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import Text from './Text';

const LOOKS = {
  success: { fill: 'primary', edge: 'primary', ink: 'onFill' },
  info: { fill: 'infoFill', edge: 'infoFill', ink: 'onFill' },
  danger: { fill: 'dangerFill', edge: 'dangerFill', ink: 'onFill' },
  warning: { fill: 'page', edge: 'warning', ink: 'warning' },
  neutral: { fill: 'page', edge: 'tileBorder', ink: 'muted' },
} as const;

type BadgeTone = keyof typeof LOOKS;

interface Props {
  label: string;
  tone?: BadgeTone;
}

const Badge = ({ label, tone = 'neutral' }: Props) => {
  const { colors } = useTheme();
  const { fill, edge, ink } = LOOKS[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      <Text variant="tiny" color={ink} center>
        {label}
      </Text>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: {
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
