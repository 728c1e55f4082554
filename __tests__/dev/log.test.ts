import { parseLog } from '../../dev/car/log';
import { SECOND } from '../../src/utils/clock';
import { S } from '../support/world';
import { aSignedInCaller } from './wire';

describe('reading a log', () => {
  const clean = parseLog('t_ms,odometer_mi,soc\n1000,10.5,\n');

  it('takes columns by name, and an empty cell as no value', () => {
    expect(clean).toMatchObject([
      { t_ms: 1000, odometer_mi: 10.5, soc: null, lat: null },
    ]);
  });

  it.each([
    '\ufefft_ms;odometer_mi\r\n1000;10,5\r\n;\r\n',
    'My drive\n\nOdometer_MI\t T_MS\tweather\n10.5\t1000\tfine',
  ])('reads %j like a clean one', text => {
    expect(parseLog(text)).toEqual(clean);
  });

  it.each([
    ['time,soc\n1,2', 'no t_ms column'],
    ['t_ms,soc\n', 'no rows'],
    ['t_ms,soc\n1,2\n,3', 'Row 2: t_ms is empty'],
    ['t_ms,soc\n1,full', 'Row 1: soc holds "full"'],
    ['t_ms\n1767225600', 'not a time in milliseconds'],
    ['t_ms\n1.59E+12', 'a spreadsheet has rounded it'],
  ])('names the fault in %j', (text, message) => {
    expect(() => parseLog(text)).toThrow(message);
  });
});

describe('playing a log', () => {
  async function playing(rows) {
    const caller = await aSignedInCaller({ start: 0 });
    caller.control.playLog(S, parseLog(`t_ms,odometer_mi\n${rows.join('\n')}`));
    return caller;
  }

  async function polledAt({ clock, data }, seconds) {
    const answers = [];
    for (const second of seconds) {
      await clock.advance(second * SECOND - clock.now());
      const { status, response } = await data();
      answers.push(response?.drive_state.timestamp ?? status);
    }
    return answers;
  }

  it('answers 408 for a row without data, or over 120 s old', async () => {
    const caller = await playing(['0,1', '20000,', '40000,2']);
    expect(await polledAt(caller, [0, 19, 20, 40, 160, 161])).toEqual([
      0, 0, 408, 40000, 40000, 408,
    ]);
  });

  it('serves a row that steps back in time in its turn', async () => {
    const caller = await playing(['0,1', '20000,3', '10000,2', '60000,4']);
    expect(await polledAt(caller, [0, 20, 30, 60])).toEqual([
      0, 20000, 10000, 60000,
    ]);
  });

  it('serves a row once, even if an empty row follows it before the next poll', async () => {
    const caller = await playing(['0,1', '11000,2', '12000,']);
    expect(await polledAt(caller, [0, 15, 20])).toEqual([0, 11000, 408]);
  });

  it('streams every row, rounded, also after a disconnect', async () => {
    const { subscribe, clock } = await playing(['0,1.04', '15000,1.26']);
    const heard = await subscribe('odometer,speed');
    await clock.advance(20 * SECOND);
    expect(heard.slice(1).map(({ value }) => value)).toEqual([
      '0,1,',
      'disconnected',
      '15000,1.3,',
    ]);
  });
});
