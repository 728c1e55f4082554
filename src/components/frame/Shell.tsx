import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useTouchWatch } from '../../hooks/useLiveReading';
import { useTheme } from '../../hooks/useTheme';
import ConfirmProvider from './ConfirmProvider';
import { paperTheme } from './libraryThemes';
import ToastHost from './ToastHost';

/** What lies over every screen: dialogs, menus and toasts, all clear of the keyboard. */
const Shell = ({ children }: { children: ReactNode }) => {
  const theme = useTheme();
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill} {...useTouchWatch()}>
          <PaperProvider theme={paper}>
            <ConfirmProvider>{children}</ConfirmProvider>
          </PaperProvider>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </>
  );
};

export default Shell;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
