import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import ConnectionBanner from '../components/account/ConnectionBanner';
import PrimaryHeader from '../components/frame/PrimaryHeader';
import TabIcon, { TAB_PILL } from '../components/frame/TabIcon';
import TabLabel from '../components/frame/TabLabel';
import * as controls from '../screens/main/controls';
import * as dashboard from '../screens/main/dashboard';
import * as recordings from '../screens/main/recordings';
import * as reports from '../screens/main/reports';
import * as settings from '../screens/main/settings';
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

/** The tabs that talk to the car. */
const LIVE_TABS = ['Dashboard', 'Controls'];

export const Tabs = createBottomTabNavigator({
  screenLayout,
  tabBar: props => (
    <BottomTabBar
      {...props}
      style={{ height: TAB_BAR_HEIGHT + props.insets.bottom }}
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
    ...dashboard.tab,
    ...controls.tab,
    ...recordings.tab,
    ...reports.tab,
    ...settings.tab,
  },
});
