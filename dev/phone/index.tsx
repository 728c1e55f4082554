import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import App from '../../src/App';
import { phoneDevice, phoneViews, type LaunchProps } from '../../src/device';
import { createServices } from '../../src/services';
import { standInHosts } from '../service/hosts';
import { standInRecalls } from '../service/recalls';
import { SERVICE_ORIGIN } from './address';
import { addDevMenuItems } from './devMenu';

const services = createServices({
  device: phoneDevice,
  hosts: standInHosts(SERVICE_ORIGIN),
  recalls: standInRecalls,
});

void services.then(addDevMenuItems);

AppRegistry.registerComponent(name, () => (launchProps: LaunchProps) => (
  <App services={services} views={phoneViews(launchProps)} />
));
