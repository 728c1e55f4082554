import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Menu } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { useModalLayer } from './modalStack';

interface Props {
  label: string;
  width: number;
  onDismiss(): void;
  children: ReactNode;
}

/** Paper dismisses a menu on Back without consuming the event, which would also pop the screen. */
function consumeBackPresses() {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => true,
  );
  return () => subscription.remove();
}

/** A menu anchored to its parent's bottom edge, shown for as long as it is mounted. */
const MenuPopover = ({ label, width, onDismiss, children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const layerProps = useModalLayer();
  useEffect(consumeBackPresses, []);
  // Paper ignores a keyboard that is already open, and could place the menu under it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={styles.bottomEdge}>
      <Menu
        visible
        onDismiss={onDismiss}
        anchor={<View style={styles.anchor} />}
        anchorPosition="bottom"
        // In an edge-to-edge window, the anchor's position already includes the status bar.
        statusBarHeight={0}
        overlayAccessibilityLabel={t('common.close')}
        contentStyle={[styles.menu, { width, borderColor: colors.tileBorder }]}
      >
        <View role="menu" aria-label={label} {...layerProps}>
          {children}
        </View>
      </Menu>
    </View>
  );
};

export default MenuPopover;

const styles = StyleSheet.create({
  bottomEdge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Paper waits until the anchor has a size.
  anchor: { height: 1 },
  menu: {
    marginTop: space.xs,
    paddingVertical: 0,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
