import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useTouchWatch } from '../../hooks/useLiveReading';
import { useTheme } from '../../hooks/useTheme';
import { useScreenLayer } from '../common/modalStack';
import ConfirmProvider from './ConfirmProvider';
import { paperTheme } from './libraryThemes';
import ToastHost from './ToastHost';

const ScreenLayer = ({ children }: { children: ReactNode }) => (
  <View style={styles.fill} {...useScreenLayer()}>
    {children}
  </View>
);

/** What lies over every screen: dialogs, menus and toasts, all clear of the keyboard. */
const Shell = ({ children }: { children: ReactNode }) => {
  const theme = useTheme();
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill} {...useTouchWatch()}>
        <PaperProvider theme={paper}>
          <ConfirmProvider>
            <ScreenLayer>{children}</ScreenLayer>
          </ConfirmProvider>
        </PaperProvider>
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
};

export default Shell;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
