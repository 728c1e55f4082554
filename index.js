import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { phoneDevice, phoneViews } from './src/device';
import { carmakerHosts } from './src/networking/hosts';
import { createServices } from './src/services';

// Made outside React, so that a recording outlives the screens.
const services = createServices({ device: phoneDevice, hosts: carmakerHosts });

AppRegistry.registerComponent(name, () => launchProps => (
  <App services={services} views={phoneViews(launchProps)} />
));
