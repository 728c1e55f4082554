import AboutScreen from './AboutScreen';
import SettingsScreen from './SettingsScreen';

export const tab = { Settings: SettingsScreen };
export const pages = { About: AboutScreen };
