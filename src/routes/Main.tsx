import Shell from '../components/frame/Shell';
import ThemeProvider from '../components/frame/ThemeProvider';
import { useSettings } from '../hooks/useSettings';
import Routes from './Routes';

/** The app once its storage is open. */
const Main = () => (
  <ThemeProvider appearance={useSettings(state => state.appearance)}>
    <Shell>
      <Routes />
    </Shell>
  </ThemeProvider>
);

export default Main;
