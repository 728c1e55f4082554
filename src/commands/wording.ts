import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Reading } from '../types/reading';
import type { Format, Measure } from '../utils/format';
import type { CarFacts, Command } from './command';
import { metresToGarage } from './garage';
import {
  listParams,
  type ChoiceParam,
  type Option,
  type Param,
  type Value,
  type Values,
  type Worded,
} from './params';

export interface Question {
  title: string;
  carName?: string;
  message: string;
  confirmLabel: string;
}

/** The days, Monday first, by the numbers that the car gives them. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

const METRES_PER_KM = 1000;

/** Puts commands and their values into the owner's words and units. */
export function createWording(t: TFunction, format: Format) {
  const dayName = (day: number) => dayjs(0).day(day).format('ddd');

  function days(chosen: number[]) {
    const inOrder = WEEK.filter(day => chosen.includes(day));
    if (inOrder.length === WEEK.length) {
      return t('controls.options.daily');
    }
    return inOrder.join('') === '12345'
      ? t('controls.options.weekdays')
      : inOrder.map(dayName).join(', ');
  }

  function value(param: Param, given: Value): string {
    switch (param.kind) {
      case 'flag':
        return t(given ? 'common.on' : 'common.off');
      case 'range':
        return param.quantity
          ? format.text(param.quantity, Number(given))
          : format.number(Number(given));
      case 'choice': {
        const temperatureC = param.temperaturesC?.[given as Option];
        return temperatureC === undefined
          ? t(`controls.options.${given as Option}`)
          : format.text('temperature', temperatureC);
      }
      case 'time':
        return format.timeOfDay(Number(given));
      case 'days':
        return days(given as number[]);
      case 'text':
        return String(given);
      case 'pin':
      case 'id':
        return '';
    }
  }

  /** Such as "80 %" or "Starts 22:00 · Weekdays". Never holds a PIN. */
  const detail = (command: Command, values: Values): string =>
    listParams(command.params)
      .map(([name, param]) => {
        const given = values[name];
        return given === undefined
          ? ''
          : t(`controls.params.${name}.shown`, {
              value: value(param, given),
              context: given === false ? 'off' : undefined,
            });
      })
      .filter(Boolean)
      .join(' · ');

  const label = ({ id }: Command, context?: 'short'): string =>
    t(`controls.commands.${id}.label`, { context });

  function garageDistance(car: CarFacts): Measure {
    const metres = metresToGarage(car);
    return metres === undefined || metres < METRES_PER_KM
      ? format.measure('length', metres)
      : format.measure('distance', metres / METRES_PER_KM);
  }

  const question = (
    topic: Worded<'confirm'>,
    warning?: string | false,
  ): Question => ({
    title: t(`controls.confirm.${topic}.title`),
    message: [t(`controls.confirm.${topic}.message`), warning]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: t(`controls.confirm.${topic}.action`),
  });

  /** Undefined for a command that needs none. */
  function confirmation(command: Command, values: Values, car: CarFacts) {
    const topic = command.confirm?.(values, car);
    const warning = command.warning?.(car);
    const warningText =
      warning && t(`controls.warnings.${warning}`, { ...garageDistance(car) });
    return topic ? question(topic, warningText) : undefined;
  }

  return {
    question,
    confirmation,
    dayName,
    value,
    detail,
    label,
    garageDistance,
    options: (param: ChoiceParam, reading?: Reading) =>
      param.options
        .filter(option => !reading || option !== param.lacking?.(reading))
        .map(option => ({ value: option, label: value(param, option) })),
    /** What to say once the car has taken the command. */
    done: (command: Command, values: Values): string =>
      t(`controls.commands.${command.id}.done`, {
        detail: detail(command, values),
        context: values.on === false ? 'off' : undefined,
      }),
  };
}
