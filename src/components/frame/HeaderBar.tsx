import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { TOUCH } from '../../theme';
import { Row } from '../common';
import { useColumn } from '../common/usePage';

/** Text in a bar grows only this much, so that it leaves room for the page. */
export const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

interface Props {
  ground: 'page' | 'card';
  left: ReactNode;
  right: ReactNode;
  children: ReactNode;
}

const HeaderBar = ({ ground, left, right, children }: Props) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: top,
          backgroundColor: colors[ground],
          borderColor: colors.border,
        },
      ]}
    >
      <Row style={[useColumn(), styles.row]}>
        <View style={styles.side}>{left}</View>
        {children}
        <View style={[styles.side, styles.right]}>{right}</View>
      </Row>
    </View>
  );
};

export default HeaderBar;

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 56 },
  side: { flex: 1, minWidth: TOUCH },
  right: { alignItems: 'flex-end' },
});
