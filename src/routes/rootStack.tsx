import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SecondaryHeader from '../components/frame/SecondaryHeader';
import { useSignedIn } from '../hooks/useAccount';
import * as auth from '../screens/auth';
import * as controls from '../screens/main/controls';
import * as dashboard from '../screens/main/dashboard';
import * as data from '../screens/main/data';
import * as exporting from '../screens/main/export';
import * as fleet from '../screens/main/fleet';
import * as keys from '../screens/main/keys';
import * as places from '../screens/main/places';
import * as recording from '../screens/main/recording';
import * as recordings from '../screens/main/recordings';
import * as reports from '../screens/main/reports';
import * as settings from '../screens/main/settings';
import * as vehicles from '../screens/main/vehicles';
import { screenLayout } from './screenLayout';
import { Tabs } from './tabs';

const useSignedOut = () => !useSignedIn();

/** When the sign-in state changes, the first screen of the new group is shown. */
export const RootStack = createNativeStackNavigator({
  screenLayout,
  screenOptions: ({ route: { name } }) => ({
    header: props => <SecondaryHeader {...props} />,
    animation: name in exporting.pages ? 'slide_from_bottom' : 'default',
    // The iOS 26 default, true, competes with sliders, charts and the scrubber.
    fullScreenGestureEnabled: false,
  }),
  groups: {
    SignedOut: {
      if: useSignedOut,
      screenOptions: { headerShown: false },
      screens: auth.pages,
    },
    SignedIn: {
      if: useSignedIn,
      screens: {
        ...vehicles.pages,
        Tabs: { screen: Tabs, options: { headerShown: false } },
        ...dashboard.pages,
        ...controls.pages,
        ...keys.pages,
        ...reports.pages,
      },
    },
    Always: {
      screens: {
        ...recordings.pages,
        ...recording.pages,
        ...exporting.pages,
        ...places.pages,
        ...data.pages,
        ...fleet.pages,
        ...settings.pages,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
