import YourDataScreen from './YourDataScreen';

export const pages = { YourData: YourDataScreen };
