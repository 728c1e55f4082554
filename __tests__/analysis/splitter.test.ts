import { createSplitter } from '../../src/analysis/splitter';
import { MINUTE } from '../../src/utils/clock';

const STATES = {
  P: { gear: 'P', chargingState: 'Disconnected' },
  D: { gear: 'D', speedKmh: 60, chargingState: 'Disconnected' },
  J: { gear: 'D', speedKmh: 0, chargingState: 'Disconnected' },
  C: { gear: 'P', chargingState: 'Charging' },
  N: { gear: 'P', chargingState: 'NoPower' },
};

/**
 * `log` has one character per minute: a key of `STATES`, or `.` for no reading.
 * Returns each recording's kind with its first and last minute.
 */
function splitLog(log) {
  const recordings = [];
  const splitter = createSplitter(kind => {
    const minutes = [];
    return {
      add: sample => minutes.push(sample.t / MINUTE),
      end: () => recordings.push(`${kind} ${minutes[0]}-${minutes.at(-1)}`),
    };
  });
  let odometerKm = 1000;
  [...log].forEach((key, minute) => {
    if (key !== '.') {
      splitter.add({ t: minute * MINUTE, odometerKm, ...STATES[key] });
    }
    odometerKm += key === 'D' ? 1 : 0;
  });
  splitter.end();
  return recordings;
}

test.each([
  [
    'a drive runs from the last parked reading to its first stop',
    'PPPDDPPP',
    ['drive 2-5'],
  ],
  [
    'a parked reading before a gap is not part of the drive',
    'P..DDP',
    ['drive 3-5'],
  ],
  [
    'a stop under ten minutes continues the drive',
    `D${'P'.repeat(10)}DP`,
    ['drive 0-12'],
  ],
  [
    'a stop of ten minutes ends the drive',
    `D${'P'.repeat(11)}DP`,
    ['drive 0-1', 'drive 11-13'],
  ],
  [
    'an unlogged stop ends the drive if the odometer is unchanged',
    `DP${'.'.repeat(12)}DP`,
    ['drive 0-1', 'drive 14-15'],
  ],
  [
    'a traffic jam does not end the drive',
    `D${'J'.repeat(20)}DP`,
    ['drive 0-22'],
  ],
  [
    'a short silence does not end the drive',
    `DD${'.'.repeat(20)}DP`,
    ['drive 0-23'],
  ],
  [
    'thirty minutes of silence end the drive',
    `DD${'.'.repeat(30)}DP`,
    ['drive 0-1', 'drive 32-33'],
  ],
  ['a charge ends the drive at once', 'DDPCCP', ['drive 0-2', 'charge 3-5']],
  ['a drive ends the charge at once', 'CCDDP', ['charge 0-2', 'drive 1-4']],
  ['a short power cut continues the charge', 'CCNNNCP', ['charge 0-6']],
  [
    'a long power cut ends the charge',
    `CC${'N'.repeat(11)}CP`,
    ['charge 0-2', 'charge 13-14'],
  ],
  ['a parked car gives no recording', 'PPPP', []],
])('%s', (_, log, expected) => {
  expect(splitLog(log)).toEqual(expected);
});
