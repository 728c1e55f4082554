import { DevSettings } from 'react-native';
import type { Services } from '../../src/services';
import { loadDemoYear } from '../demo/demoYear';
import { remoteControl } from '../service/remoteControl';
import { SERVICE_ORIGIN } from './address';

/** Adds controls for the active stand-in car to React Native's Dev Menu. */
export function addDevMenuItems(services: Services): void {
  const control = remoteControl(SERVICE_ORIGIN);

  function addCarItem(title: string, sendAction: (vin: string) => unknown) {
    DevSettings.addMenuItem(title, () => {
      const { activeVin } = services.settings.getState();
      if (activeVin) {
        sendAction(activeVin);
      }
    });
  }

  addCarItem('Car: drive', control.drive);
  addCarItem('Car: park', control.park);
  addCarItem('Car: plug in', control.plugIn);
  addCarItem('Car: unplug', control.unplug);
  addCarItem('Car: sleep', control.sleep);
  DevSettings.addMenuItem('Load a demo year', () => loadDemoYear(services));
}
