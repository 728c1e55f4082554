import { useCallback } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Launch from './components/frame/Launch';
import ThemeProvider from './components/frame/ThemeProvider';
import { NewerDatabaseError } from './database/migrations';
import { useLoaded } from './hooks/useLoaded';
import { NativeViewsContext, ServicesContext } from './hooks/useServices';
import { i18n } from './locales';
import Main from './routes/Main';
import type { Services } from './services';
import type { NativeViews } from './types/nativeViews';

interface Props {
  /** Made once by the entry point, outside React, so that a recording outlives the screens. */
  services: Promise<Services>;
  views: NativeViews;
}

const App = ({ services, views }: Props) => {
  const { data, error } = useLoaded(useCallback(() => services, [services]));
  const failure = error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {data ? (
            <ServicesContext value={data}>
              <NativeViewsContext value={views}>
                <Main />
              </NativeViewsContext>
            </ServicesContext>
          ) : (
            <ThemeProvider appearance="system">
              <Launch failure={error ? failure : undefined} />
            </ThemeProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
