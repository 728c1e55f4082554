import DashboardScreen from './DashboardScreen';
import RawDataScreen from './RawDataScreen';
import RecallsScreen from './RecallsScreen';

export const tab = { Dashboard: DashboardScreen };
export const pages = { RawData: RawDataScreen, Recalls: RecallsScreen };
