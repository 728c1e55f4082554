import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SecondaryHeader from '../components/frame/SecondaryHeader';
import RefreshVehicles from '../components/vehicles/RefreshVehicles';
import { useSignedIn } from '../hooks/useAccount';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import CommandLogScreen from '../screens/main/controls/CommandLogScreen';
import GarageScreen from '../screens/main/controls/GarageScreen';
import RawDataScreen from '../screens/main/dashboard/RawDataScreen';
import RecallsScreen from '../screens/main/dashboard/RecallsScreen';
import YourDataScreen from '../screens/main/data/YourDataScreen';
import ExportScreen from '../screens/main/export/ExportScreen';
import FleetSetupScreen from '../screens/main/fleet/FleetSetupScreen';
import CarKeyScreen from '../screens/main/keys/CarKeyScreen';
import PlaceEditorScreen from '../screens/main/places/PlaceEditorScreen';
import PlacesScreen from '../screens/main/places/PlacesScreen';
import RecordingDetailScreen from '../screens/main/recording/RecordingDetailScreen';
import ReplayScreen from '../screens/main/recording/ReplayScreen';
import RecordingListScreen from '../screens/main/recordings/RecordingListScreen';
import CarReportsScreen from '../screens/main/reports/CarReportsScreen';
import AboutScreen from '../screens/main/settings/AboutScreen';
import VehiclesScreen from '../screens/main/vehicles/VehiclesScreen';
import { screenLayout } from './screenLayout';
import { Tabs } from './tabs';

const useSignedOut = () => !useSignedIn();

/** When the sign-in state changes, the first screen of the new group is shown. */
export const RootStack = createNativeStackNavigator({
  screenLayout,
  screenOptions: ({ route: { name } }) => ({
    header: props => <SecondaryHeader {...props} />,
    animation: name === 'Export' ? 'slide_from_bottom' : 'default',
    // The iOS 26 default, true, competes with sliders, charts and the scrubber.
    fullScreenGestureEnabled: false,
  }),
  groups: {
    SignedOut: {
      if: useSignedOut,
      screenOptions: { headerShown: false },
      screens: { Welcome: WelcomeScreen },
    },
    SignedIn: {
      if: useSignedIn,
      screens: {
        Vehicles: {
          screen: VehiclesScreen,
          options: { headerRight: () => <RefreshVehicles /> },
        },
        Tabs: { screen: Tabs, options: { headerShown: false } },
        RawData: RawDataScreen,
        Recalls: RecallsScreen,
        Garage: GarageScreen,
        CommandLog: CommandLogScreen,
        CarKey: CarKeyScreen,
      },
    },
    Always: {
      screens: {
        RecordingList: RecordingListScreen,
        RecordingDetail: RecordingDetailScreen,
        Replay: ReplayScreen,
        Export: ExportScreen,
        CarReports: CarReportsScreen,
        Places: PlacesScreen,
        PlaceEditor: PlaceEditorScreen,
        YourData: YourDataScreen,
        FleetSetup: FleetSetupScreen,
        About: AboutScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
