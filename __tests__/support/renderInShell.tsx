import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Shell from '../../src/components/frame/Shell';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/locales';
import { aWorld } from './world';

/** Renders `element` with the portal, dialogs and toasts around it, but no navigator. */
export async function renderInShell(element) {
  const { services } = await aWorld();
  const Wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <Shell>{children}</Shell>
      </ServicesContext>
    </I18nextProvider>
  );
  render(element, { wrapper: Wrapper });
  await act(async () => {});
}
