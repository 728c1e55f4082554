import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import FormScrollView from './FormScrollView';
import Stack from './Stack';
import { usePage } from './usePage';

interface Props {
  /** Pull to refresh. It spins until the promise settles, and shows a failure. */
  onRefresh?(): unknown;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
  /** For a page with no header to keep it clear of the status bar. */
  headerless?: boolean;
  centered?: boolean;
  /** Lets a child with `flex` take the spare height. */
  fill?: boolean;
  children: ReactNode;
}

const Screen = ({
  onRefresh,
  footer,
  headerless,
  centered,
  fill,
  children,
}: Props) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { column, foot, scrolling } = usePage(onRefresh);
  return (
    <View style={[styles.page, headerless && { paddingTop: top }]}>
      <FormScrollView
        {...scrolling}
        contentContainerStyle={[
          column,
          !footer && foot,
          centered && styles.centered,
          fill && styles.grown,
        ]}
      >
        <View style={[styles.content, fill && styles.grown]}>{children}</View>
      </FormScrollView>
      {!!footer && (
        <View style={[styles.footer, { borderColor: colors.border }]}>
          <Stack style={[column, foot]}>{footer}</Stack>
        </View>
      )}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.xl },
  grown: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopWidth: 1 },
});
