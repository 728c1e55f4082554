import '@odowatt/web-platform/Libraries/Core/InitializeCore';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';
import { createServices } from '../src/services';
import type { NativeViews } from '../src/types/nativeViews';
import { createBrowserPhone } from './preview/phone/browserPhone';
import DatePicker from './preview/phone/DatePicker';
import { present } from './preview/phone/present';
import { openServiceLink } from './preview/phone/serviceLink';
import SystemLayer from './preview/phone/SystemLayer';

const views: NativeViews = { Map: null, DatePicker };

async function launch() {
  const link = await openServiceLink();
  const phone = await createBrowserPhone(link);
  const services = createServices(phone.ports);

  AppRegistry.registerComponent(name, () => () => (
    <App services={services} views={views} />
  ));
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  });
  void present(() => <SystemLayer phone={phone} link={link} />);

  // For tests, and for the browser's console.
  Object.assign(window, { preview: { phone, services: await services } });
}

void launch();
