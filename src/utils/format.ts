import type { TFunction } from 'i18next';
import type { Maybe } from '../types/common';
import type { Region } from '../types/device';
import type { Units } from '../types/settings';
import type { Vehicle } from '../types/vehicle';
import { DAY, HOUR, MINUTE } from './clock';
import { isKnown, round } from './numbers';
import { digitsOf, fromMetric, unitOf, type Quantity } from './units';
import { calendarDay, dayOf, wallClock } from './zone';

/** A value and its unit, apart, as tiles show them. A missing value has no unit. */
export interface Measure {
  value: string;
  unit?: string;
}

export const vinEnding = (vin: string): string => vin.slice(-6);

/** Turns metric values and times into the owner's text, for screens and files alike. */
export function createFormat(t: TFunction, region: Region, units: Units) {
  const missing = t('common.notAvailable');
  const thousands = region.decimalSeparator === ',' ? '.' : ',';
  const timeFormat = region.uses24HourClock ? 'HH:mm' : 'h:mm A';

  const number = (value: Maybe<number>, digits = 0): string => {
    if (!isKnown(value)) {
      return missing;
    }
    const [whole = '', ...fraction] = round(value, digits)
      .toFixed(digits)
      .split('.');
    return [whole.replace(/\B(?=(\d{3})+$)/g, thousands), ...fraction].join(
      region.decimalSeparator,
    );
  };

  const unit = (quantity: Quantity): string =>
    t(`units.${unitOf(quantity, units)}`);

  /** The bare number in the owner's unit, for charts and files. */
  const convert = (quantity: Quantity, metric: number): number =>
    fromMetric(metric, unitOf(quantity, units));

  const measure = (
    quantity: Quantity,
    metric: Maybe<number>,
    digits?: number,
  ): Measure => {
    if (!isKnown(metric)) {
      return { value: missing };
    }
    const value = convert(quantity, metric);
    const wholeDegrees = quantity === 'temperature' && Number.isInteger(value);
    const usual = wholeDegrees ? 0 : digitsOf(unitOf(quantity, units));
    return { value: number(value, digits ?? usual), unit: unit(quantity) };
  };

  /** Takes a `YYYY-MM-DD` day. */
  const day = (value: string) => calendarDay(value).format(t('units.day'));
  const date = (at: number, zone = region.timeZone()) => day(dayOf(at, zone));
  const time = (at: number, zone = region.timeZone()) =>
    wallClock(at, zone).format(timeFormat);
  const model = (vehicle: Pick<Vehicle, 'model'>): string =>
    t(`common.models.${vehicle.model}`);

  return {
    units,
    number,
    unit,
    convert,
    measure,
    /** Such as "68 °F". */
    text(quantity: Quantity, metric: Maybe<number>, digits?: number): string {
      const shown = measure(quantity, metric, digits);
      return shown.unit ? `${shown.value} ${shown.unit}` : shown.value;
    },
    day,
    date,
    time,
    dateTime: (at: number, zone?: string) =>
      `${date(at, zone)}, ${time(at, zone)}`,
    timeWithSeconds: (at: number, zone: string) =>
      wallClock(at, zone).format(timeFormat.replace('mm', 'mm:ss')),
    /** Such as "4:05" or "1:04:05". */
    stopwatch(ms: number): string {
      const rest = wallClock(ms % HOUR, 'UTC');
      return ms < HOUR
        ? rest.format('m:ss')
        : `${Math.floor(ms / HOUR)}:${rest.format('mm:ss')}`;
    },
    timeOfDay: (minutes: number) => time(minutes * MINUTE, 'UTC'),
    /** Such as "45 s", "15 min" or "11 h 7 min". */
    duration(seconds: Maybe<number>): string {
      if (!isKnown(seconds)) {
        return missing;
      }
      const minutes = Math.round(seconds / 60);
      if (minutes >= 60) {
        const hours = Math.floor(minutes / 60);
        return t('units.hoursMinutes', { hours, minutes: minutes % 60 });
      }
      return seconds < 60
        ? t('units.seconds', { seconds: Math.round(seconds) })
        : t('units.minutes', { minutes });
    },
    /** Such as "just now" or "3 h ago". */
    age(ms: number): string {
      if (ms >= DAY) {
        return t('units.daysAgo', { count: Math.floor(ms / DAY) });
      }
      if (ms >= HOUR) {
        return t('units.hoursAgo', { hours: Math.floor(ms / HOUR) });
      }
      return ms >= MINUTE
        ? t('units.minutesAgo', { minutes: Math.floor(ms / MINUTE) })
        : t('units.justNow');
    },
    model,
    /** Such as "2016 Model S". */
    modelAndYear: (vehicle: Pick<Vehicle, 'model' | 'modelYear'>) =>
      `${vehicle.modelYear ?? ''} ${model(vehicle)}`.trim(),
    carName: (vehicle: Pick<Vehicle, 'vin' | 'model' | 'displayName'>) =>
      vehicle.displayName ?? `${model(vehicle)} ${vinEnding(vehicle.vin)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
