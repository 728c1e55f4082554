import {
  infotainmentAction,
  securityAction,
} from '../../../dev/service/signing/actions';
import { Received } from '../../../dev/service/signing/wire';
import { COMMANDS } from '../../../src/commands/catalogue';
import { requestOf } from '../../../src/commands/command';
import { schemaOf } from '../../../src/commands/params';
import { FORMS } from '../../../src/networking/signing/forms';
import { payloadOf } from '../../../src/networking/signing/payload';
import { aReading } from '../../support/builders';

const reading = aReading({
  drive: { position: { lat: 48.1375, lon: -11.5755 } },
});
const context = { reading, ownerApi: false, now: reading.t, locale: 'en-GB' };

const samplesOf = param =>
  ({
    flag: [true, false],
    range: Object.values(param.limits?.(reading) ?? {}),
    choice: param.options,
    time: [450],
    days: [[0, 2, 6]],
    text: ['Blåbær ⚡🚗'],
    pin: ['0123'],
    id: ['1767225600000'],
  })[param.kind];

const combinationsOf = (params = {}) =>
  Object.entries(params).reduce(
    (all, [name, param]) =>
      all.flatMap(values =>
        samplesOf(param).map(value => ({ ...values, [name]: value })),
      ),
    [{}],
  );

const requests = COMMANDS.flatMap(command =>
  combinationsOf(command.params).map(values =>
    requestOf(
      command,
      schemaOf(command.params, values, reading).parse(values),
      context,
    ),
  ),
);
const names = [...new Set(requests.map(({ name }) => name))];

test('every command has a signed form, but the one that travels unsigned', () => {
  expect(names.filter(name => !(name in FORMS))).toEqual([
    'navigation_request',
  ]);
});

test('every signed form is a command, but the one that wakes the car', () => {
  expect(Object.keys(FORMS).filter(name => !names.includes(name))).toEqual([
    'wake_up',
  ]);
});

test.each(names.filter(name => name in FORMS))(
  'the car reads %s as it was meant',
  name => {
    for (const request of requests.filter(each => each.name === name)) {
      const { domain, bytes } = payloadOf(request, context.now);
      const actionOf = domain === 2 ? securityAction : infotainmentAction;
      const [heard, body = {}] = actionOf(new Received(bytes));
      const meant =
        name === 'window_control'
          ? { command: request.body.command }
          : request.body;
      expect({ name: heard, body }).toMatchObject({
        name,
        body: JSON.parse(JSON.stringify(meant)),
      });
    }
  },
);

test.each([
  ['set_cop_temp', { cop_temp: 0 }, '12059204020801'],
  [
    'remote_seat_cooler_request',
    { seat_position: 2, seat_cooler_level: 0 },
    '12098a03060a0408011002',
  ],
])('%s counts its level from 1 on the wire', (name, body, hex) => {
  expect(Buffer.from(payloadOf({ name, body }, 0).bytes).toString('hex')).toBe(
    hex,
  );
});

test.each([
  ['actuate_trunk', {}],
  ['window_control', { command: 'open' }],
  ['sun_roof_control', { state: 'stop' }],
  ['remote_seat_heater_request', { seat_position: 9, level: 1 }],
  ['remote_seat_cooler_request', { seat_position: 0, seat_cooler_level: 1 }],
  ['add_charge_schedule', { days_of_week: 'Payday' }],
])('%s with %j is not guessed at', (name, body) => {
  expect(() => payloadOf({ name, body }, 0)).toThrow('is not one of');
});
