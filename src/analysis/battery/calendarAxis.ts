import type { TFunction } from 'i18next';
import { DAY } from '../../utils/clock';
import type { Format } from '../../utils/format';
import { wallClock } from '../../utils/zone';
import type { Axis, Tick } from '../geometry/axes';

/** A longer span has ticks at the starts of months instead of days. */
const MAX_DAY_TICK_SPAN = 90 * DAY;

/** A time axis for weeks to years. Its ticks are in UTC, which is exact enough at that scale. */
export const createCalendarAxis = (t: TFunction, format: Format): Axis => ({
  text: time => format.date(time),
  scale(times, stepCount) {
    const min = Math.min(...times);
    const max = Math.max(...times, min + DAY);
    const unit = max - min > MAX_DAY_TICK_SPAN ? 'month' : 'day';
    const start = wallClock(min, 'UTC');
    const unitCount = wallClock(max, 'UTC').diff(start, unit, true);
    const stride = Math.ceil(unitCount / stepCount);
    const labelFormat = t(`battery.trend.tickFormats.${unit}`);

    const ticks: Tick[] = [];
    let date = start.startOf(unit).add(1, unit);
    while (date.valueOf() <= max) {
      ticks.push({ at: date.valueOf(), label: date.format(labelFormat) });
      date = date.add(stride, unit);
    }
    return { min, max, ticks };
  },
});
