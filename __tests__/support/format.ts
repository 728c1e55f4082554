import { i18n } from '../../src/locales';
import { createFormat } from '../../src/utils/format';
import { METRIC } from '../../src/utils/units';

const region = {
  decimalSeparator: '.',
  uses24HourClock: true,
  timeZone: () => 'Europe/Berlin',
};

export const aFormat = (units = METRIC) => createFormat(i18n.t, region, units);
