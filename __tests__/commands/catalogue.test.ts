import { appliesTo, COMMANDS, findCommand } from '../../src/commands/catalogue';
import { schemaOf } from '../../src/commands/params';
import { scaleOf } from '../../src/commands/scale';
import { createWording } from '../../src/commands/wording';
import { i18n } from '../../src/locales';
import { createFormat } from '../../src/utils/format';
import { METRIC } from '../../src/utils/units';
import { aReading } from '../support/builders';

const IMPERIAL = { distanceUnit: 'mi', tempUnit: 'F', pressureUnit: 'psi' };
const region = { decimalSeparator: '.', uses24HourClock: true };
const wording = createWording(i18n.t, createFormat(i18n.t, region, IMPERIAL));

test('a car that reports nothing has no state on any control', () => {
  const known = COMMANDS.filter(
    ({ present, state }) =>
      state?.(aReading()) !== undefined ||
      Object.values(present?.(aReading()) ?? {}).some(
        value => value !== undefined,
      ),
  );
  expect(known.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['ventSunroof', { equipment: { sunroof: true } }, {}],
  ['sentry', { security: { sentry: false } }, {}],
  ['closePort', {}, { equipment: { motorizedChargePort: false } }],
  [
    'rearLeftHeater',
    { climate: { seatHeat: { rearLeft: 0 } } },
    {
      climate: { seatHeat: { rearLeft: 0 } },
      equipment: { rearSeatHeaters: false },
    },
  ],
  [
    'scheduledCharging',
    { schedules: { mode: 'off' } },
    { schedules: { mode: 'off', charge: [] } },
  ],
  [
    'installUpdate',
    { software: { updateStatus: 'available' } },
    { software: { updateStatus: 'installing' } },
  ],
])('%s is offered only to a car that can do it', (id, able, unable) => {
  expect(appliesTo(findCommand(id), aReading(able))).toBe(true);
  expect(appliesTo(findCommand(id), aReading(unable))).toBe(false);
});

test.each([
  ['temperature', METRIC, { min: 15, max: 28, step: 0.5 }],
  ['temperature', IMPERIAL, { min: 59, max: 82, step: 1 }],
  ['topSpeed', METRIC, { min: 81, max: 144, step: 1 }],
  ['topSpeed', IMPERIAL, { min: 50, max: 90, step: 1 }],
  ['chargeLimit', METRIC, { trackMin: 0, min: 50, max: 100 }],
])('the %s slider stays within the limits in %j', (id, units, scale) => {
  const [param] = Object.values(findCommand(id).params);
  expect(scaleOf(param, undefined, units)).toMatchObject(scale);
});

test.each([
  ['valet', { on: true }, 'pin'],
  ['valet', { on: true, pin: '12a4' }, 'pin'],
  ['valet', { on: true, pin: '123' }, 'pin'],
  ['rename', {}, 'empty'],
  ['rename', { name: 'x'.repeat(51) }, 'tooLong'],
  [
    'preconditionSchedule',
    { ready: 0, days: [], oneTime: false, on: true },
    'noDay',
  ],
])('a form for %s with %j names the problem', (id, values, problem) => {
  const { error } = schemaOf(findCommand(id).params, values).safeParse(values);
  expect(error.issues[0].message).toBe(problem);
});

test.each([
  ['temperature', { tempC: 20 }, '68 °F'],
  ['valet', { on: true, pin: '1234' }, 'On'],
  [
    'chargeSchedule',
    { id: '7', span: 'startAt', start: 0, days: [0, 3], oneTime: false },
    'Starts 00:00 · Wed, Sun',
  ],
  [
    'preconditionSchedule',
    { ready: 450, days: [5, 4, 3, 2, 1], oneTime: true },
    'Ready by 07:30 · Weekdays · Once',
  ],
])('%s with %j reads "%s"', (id, values, text) => {
  expect(wording.detail(findCommand(id), values)).toBe(text);
});
