import {
  mergeFrame,
  mergePoll,
  NOTHING_HEARD,
  releasePollIfDue,
} from '../../src/recorder/machine/merge';
import { DAY, HOUR } from '../../src/utils/clock';

const frame = (t, at = t) => merge =>
  mergeFrame(merge, { t, coarse: true, odometerKm: 100 }, at);
const poll = (t, at = t) => merge =>
  mergePoll(merge, { t, odometerKm: 100.07, outsideTempC: 20, gear: 'D' }, at);
const tick = at => merge => releasePollIfDue(merge, at);

function kept(...arrivals) {
  let merge = NOTHING_HEARD;
  return arrivals.flatMap(arrive => {
    const [next, ...samples] = arrive(merge);
    merge = next;
    return samples;
  });
}

const times = (...arrivals) => kept(...arrivals).map(sample => sample.t);

test('repeated and stale readings are dropped', () => {
  expect(times(frame(500), frame(500), frame(250), frame(750))).toEqual([500, 750]);
  expect(times(poll(500), poll(500), poll(250), poll(750))).toEqual([500, 750]);
});

test('a poll behind the stream gives the next frame only what frames lack', () => {
  expect(kept(frame(500), poll(400, 600), frame(750), frame(1000))).toEqual([
    { t: 500, coarse: true, odometerKm: 100 },
    { t: 750, coarse: true, odometerKm: 100, outsideTempC: 20 },
    { t: 1000, coarse: true, odometerKm: 100 },
  ]);
});

test('a poll ahead of a lagging stream costs no frame', () => {
  const lagging = t => frame(t, t + 700);
  expect(
    times(lagging(0), poll(600, 800), lagging(250), lagging(500), lagging(750)),
  ).toEqual([0, 250, 500, 600, 750]);
});

test('a poll waits no more than a second for a stream that has gone quiet', () => {
  expect(times(frame(0), poll(100), tick(900))).toEqual([0]);
  expect(times(frame(0), poll(100), tick(1000))).toEqual([0, 100]);
});

test.each([frame, poll])('one reading from the future blocks none after it', read => {
  expect(times(read(0), read(DAY, 2000), read(DAY, 3000), read(4000))).toEqual([0, 4000]);
  expect(times(read(DAY, 0), read(2000), read(4000))).toEqual([2000, 4000]);
});

test('a first frame from hours ago does not start the recording', () => {
  expect(times(frame(0, DAY), frame(DAY + 1), frame(DAY + 2))).toEqual([DAY + 1, DAY + 2]);
});

test.each([HOUR, -HOUR])('a phone whose clock is off by %d ms loses nothing', off => {
  const readings = [DAY, DAY + 10_000, DAY + 20_000];
  expect(times(...readings.map(t => poll(t, t + off)))).toEqual(readings);
});

test("a true leap of the car's clock is followed once a second reading agrees", () => {
  expect(times(poll(0), poll(HOUR, 10_000), poll(HOUR + 10_000, 20_000))).toEqual([
    0,
    HOUR,
    HOUR + 10_000,
  ]);
});
