import '@odowatt/web-platform/Libraries/Core/InitializeCore';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';
import { createServices } from '../src/services';
import type { NativeViews } from '../src/types/nativeViews';
import { loadDemoYear } from './demo/demoYear';
import { loadHeavyHistory } from './demo/heavyHistory';
import { createBrowserPhone } from './preview/phone/browserPhone';
import DatePicker from './preview/phone/DatePicker';
import { openServiceLink } from './preview/phone/serviceLink';
import { offerReset, showSurroundings } from './preview/surroundings';

const views: NativeViews = { Map: null, DatePicker };

async function launch() {
  const link = await openServiceLink();
  const phone = await createBrowserPhone(link);
  const launching = createServices(phone.ports);

  AppRegistry.registerComponent(name, () => () => (
    <App services={launching} views={views} />
  ));
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  });

  launching.catch(() => offerReset(link));
  const services = await launching;
  showSurroundings(phone, link, services);
  // For tests, and for the browser's console.
  Object.assign(window, {
    preview: {
      phone,
      services,
      loadDemoYear: () => loadDemoYear(services),
      loadHeavyHistory,
    },
  });
}

void launch();
