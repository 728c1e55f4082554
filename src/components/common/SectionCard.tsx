import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useTheme } from '../../hooks/useTheme';
import { space, TOUCH, type Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Row from './Row';
import RowIcon from './RowIcon';
import Stack from './Stack';
import Text from './Text';
import { useSurface } from './useSurface';

interface Props {
  title: string;
  icon?: IconName;
  hue?: Hue;
  /** Small controls at the right of the strip. */
  action?: ReactNode;
  /** A wider inset, for prose and fields in place of tiles. */
  padded?: boolean;
  children: ReactNode;
}

const SectionCard = ({ title, icon, hue, action, padded, children }: Props) => {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View role="group" aria-label={title} style={useSurface('section')}>
      <Row
        wrap
        spread
        style={[
          styles.strip,
          isLargeText && styles.tallStrip,
          { backgroundColor: colors.strip },
        ]}
      >
        <Row style={styles.title}>
          {icon && <RowIcon name={icon} color={hue} />}
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Row>
        {action}
      </Row>
      <Stack padded style={padded && styles.roomy}>
        {children}
      </Stack>
    </View>
  );
};

export default SectionCard;

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg, paddingRight: space.sm },
  tallStrip: { paddingVertical: space.sm },
  title: { flexShrink: 1, minHeight: TOUCH },
  roomy: { padding: space.lg, gap: space.md },
});
