import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import type { IconName } from '../../types/icon';
import Button, { type Action } from './Button';
import Caption from './Caption';
import HueBar from './HueBar';
import Row from './Row';
import RowIcon from './RowIcon';
import { useSurface } from './useSurface';

const LOOKS = {
  success: { hue: 'green', usualIcon: 'circle-check' },
  info: { hue: 'sky', usualIcon: 'circle-info' },
  warning: { hue: 'orange', usualIcon: 'triangle-exclamation' },
  danger: { hue: 'red', usualIcon: 'circle-exclamation' },
} as const;

export type BannerTone = keyof typeof LOOKS;

interface Props {
  tone?: BannerTone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** Casts a shadow, as a toast does. */
  floating?: boolean;
}

const Banner = ({
  tone = 'info',
  icon,
  title,
  message,
  action,
  floating,
}: Props) => {
  const { colors } = useTheme();
  const { hue, usualIcon } = LOOKS[tone];
  // `useToast` announces the floating ones.
  const isInlineError = tone === 'danger' && !floating;
  useAnnouncement(isInlineError ? title : undefined);
  return (
    <Row
      role="alert"
      style={[
        useSurface('tile'),
        styles.banner,
        { borderColor: colors.tileBorder },
        floating && { boxShadow: `0 4px 16px ${colors.backdrop}` },
      ]}
    >
      <HueBar hue={hue} />
      <RowIcon name={icon ?? usualIcon} color={hue} />
      <Row wrap style={styles.content}>
        <View style={styles.words}>
          <Caption title={title} notes={[message]} />
        </View>
        {action && <Button size="small" variant="outline" {...action} />}
      </Row>
    </Row>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: { paddingVertical: space.xs, borderWidth: 1 },
  content: { flex: 1 },
  words: { flexGrow: 1, flexBasis: 160, paddingVertical: space.sm },
});
