import ExportScreen from './ExportScreen';

export const pages = { Export: ExportScreen };
