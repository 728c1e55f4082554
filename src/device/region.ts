import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Region } from '../types/device';

export const region: Region = {
  locale: getLocales()[0]?.languageTag ?? 'en-US',
  decimalSeparator:
    getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  currency: getCurrencies()[0] ?? 'USD',
  uses24HourClock: uses24HourClock(),
  timeZone: getTimeZone,
};
