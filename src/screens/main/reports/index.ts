import ReportsScreen from './ReportsScreen';

export const tab = { Reports: ReportsScreen };
export const pages = {};
