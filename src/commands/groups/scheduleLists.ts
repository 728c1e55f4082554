import type { Schedule } from '../../types/reading';
import { SECOND } from '../../utils/clock';
import {
  carPosition,
  command,
  type RequestContext,
  type ScheduleList,
} from '../command';
import { choice, flag, time, type Values, type ValuesOf } from '../params';

type ListName = ScheduleList['list'];

const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const repetition = {
  days: { kind: 'days', initial: [1, 2, 3, 4, 5] as number[] },
  oneTime: { ...flag, initial: false },
  on: flag,
  id: { kind: 'id' },
} as const;

const repetitionOf = ({ id, days, oneTime, enabled }: Schedule) => ({
  id,
  days,
  oneTime,
  on: enabled,
});

/** A schedule holds at one place: a new one where the car is, an old one where it did. */
function repetitionBody(
  list: ListName,
  { id, days, oneTime, on }: ValuesOf<typeof repetition>,
  context: RequestContext,
) {
  const before = context.reading?.schedules[list]?.find(old => old.id === id);
  return {
    id: id ? Number(id) : Math.floor(context.now / SECOND),
    days_of_week: DAY_NAMES.filter((_, day) => days.includes(day)).join(),
    one_time: oneTime,
    enabled: on,
    ...(before?.place ?? carPosition(context)),
  };
}

const removal = (list: ListName) =>
  command({
    id: `${list}ScheduleRemoval`,
    icon: 'trash',
    params: { id: repetition.id },
    applies: reading => reading?.schedules[list],
    confirm: () => 'removeSchedule',
    name: `remove_${list}_schedule`,
    body: ({ id }) => ({ id: Number(id) }),
  });

function spanOf({ startMinute, endMinute }: Schedule) {
  if (startMinute === undefined) {
    return 'endBy';
  }
  return endMinute === undefined ? 'startAt' : 'between';
}

export const chargeSchedules: ScheduleList = {
  list: 'charge',
  save: command({
    id: 'chargeSchedule',
    icon: 'bolt',
    params: {
      span: { ...choice(['startAt', 'endBy', 'between']), initial: 'startAt' },
      start: { ...time(22), when: ({ span }: Values) => span !== 'endBy' },
      end: { ...time(6), when: ({ span }: Values) => span !== 'startAt' },
      ...repetition,
    },
    applies: reading => reading?.schedules.charge,
    needsPosition: ({ id }) => !id,
    name: 'add_charge_schedule',
    body: ({ start, end, ...values }, context) => ({
      ...repetitionBody('charge', values, context),
      start_enabled: start !== undefined,
      start_time: start,
      end_enabled: end !== undefined,
      end_time: end,
    }),
  }),
  remove: removal('charge'),
  valuesOf: schedule => ({
    ...repetitionOf(schedule),
    span: spanOf(schedule),
    start: schedule.startMinute,
    end: schedule.endMinute,
  }),
};

export const preconditionSchedules: ScheduleList = {
  list: 'precondition',
  save: command({
    id: 'preconditionSchedule',
    icon: 'fan',
    params: { ready: time(7), ...repetition },
    applies: reading => reading?.schedules.precondition,
    needsPosition: ({ id }) => !id,
    name: 'add_precondition_schedule',
    body: ({ ready, ...values }, context) => ({
      ...repetitionBody('precondition', values, context),
      precondition_time: ready,
    }),
  }),
  remove: removal('precondition'),
  valuesOf: schedule => ({
    ...repetitionOf(schedule),
    ready: schedule.endMinute,
  }),
};
