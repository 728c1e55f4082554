import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ConnectionBanner from '../components/account/ConnectionBanner';
import PrimaryHeader from '../components/frame/PrimaryHeader';
import TabIcon, { TAB_PILL } from '../components/frame/TabIcon';
import TabLabel from '../components/frame/TabLabel';
import ControlsScreen from '../screens/main/controls/ControlsScreen';
import DashboardScreen from '../screens/main/dashboard/DashboardScreen';
import RecordingsScreen from '../screens/main/recordings/RecordingsScreen';
import ReportsScreen from '../screens/main/reports/ReportsScreen';
import SettingsScreen from '../screens/main/settings/SettingsScreen';
import { space, TAB_BAR_HEIGHT } from '../theme';
import type { IconName } from '../types/icon';
import { screenLayout } from './screenLayout';

const ICONS: Record<string, IconName> = {
  Dashboard: 'gauge-high',
  Controls: 'sliders',
  Recordings: 'route',
  Reports: 'chart-simple',
  Settings: 'gear',
};

const TAB_NAMES = Object.keys(ICONS);

/** The tabs that talk to the car. */
const LIVE_TABS = ['Dashboard', 'Controls'];

export const Tabs = createBottomTabNavigator({
  screenLayout,
  tabBar: props => (
    <BottomTabBar
      {...props}
      style={{ height: TAB_BAR_HEIGHT + props.insets.bottom }}
      // The bar pads both sides by the larger inset, which keeps the outer labels off the edges.
      insets={{ ...props.insets, left: Math.max(props.insets.left, space.sm) }}
    />
  ),
  screenOptions: ({ route: { name } }) => ({
    header: () => (
      <>
        <PrimaryHeader />
        {LIVE_TABS.includes(name) && <ConnectionBanner />}
      </>
    ),
    tabBarIcon: ({ focused }) => (
      <TabIcon name={ICONS[name] ?? 'circle'} focused={focused} />
    ),
    tabBarLabel: ({ focused }) => (
      <TabLabel routeName={name} focused={focused} />
    ),
    tabBarIconStyle: TAB_PILL,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { paddingTop: space.xs },
    tabBarHideOnKeyboard: true,
  }),
  screens: {
    Dashboard: DashboardScreen,
    Controls: ControlsScreen,
    Recordings: RecordingsScreen,
    Reports: ReportsScreen,
    Settings: SettingsScreen,
  },
}).with(function TabNavigator({ Navigator }) {
  const { t } = useTranslation();
  // iOS has no tab role, and the navigator announces a position only for string labels.
  const getIosLabel = (routeName: string) =>
    t('frame.tabPosition', {
      routeName,
      position: TAB_NAMES.indexOf(routeName) + 1,
      tabCount: TAB_NAMES.length,
    });
  return (
    <Navigator
      screenOptions={({ route }) => ({
        tabBarAccessibilityLabel:
          Platform.OS === 'ios' ? getIosLabel(route.name) : undefined,
      })}
    />
  );
});
