import {
  mergeFrame,
  mergePoll,
  NOTHING_HEARD,
  releasePollIfDue,
} from '../../src/recorder/machine/merge';
import { DAY, HOUR } from '../../src/utils/clock';

// Each event maps a merge state to `[nextState, ...samples]`. `t` is the car's time, `now` the phone's.
const receiveFrame =
  (t, now = t) =>
  merge =>
    mergeFrame(merge, { t, coarse: true, odometerKm: 100 }, now);
const receivePoll =
  (t, now = t) =>
  merge =>
    mergePoll(
      merge,
      { t, odometerKm: 100.07, outsideTempC: 20, gear: 'D' },
      now,
    );
const advanceTo = now => merge => releasePollIfDue(merge, now);

function mergeSamples(...events) {
  let merge = NOTHING_HEARD;
  return events.flatMap(applyEvent => {
    const [next, ...samples] = applyEvent(merge);
    merge = next;
    return samples;
  });
}

const mergeTimestamps = (...events) =>
  mergeSamples(...events).map(sample => sample.t);

test('repeated and stale readings are dropped', () => {
  expect(
    mergeTimestamps(
      receiveFrame(500),
      receiveFrame(500),
      receiveFrame(250),
      receiveFrame(750),
    ),
  ).toEqual([500, 750]);
  expect(
    mergeTimestamps(
      receivePoll(500),
      receivePoll(500),
      receivePoll(250),
      receivePoll(750),
    ),
  ).toEqual([500, 750]);
});

test('a poll behind the stream gives the next frame only what frames lack', () => {
  expect(
    mergeSamples(
      receiveFrame(500),
      receivePoll(400, 600),
      receiveFrame(750),
      receiveFrame(1000),
    ),
  ).toEqual([
    { t: 500, coarse: true, odometerKm: 100 },
    { t: 750, coarse: true, odometerKm: 100, outsideTempC: 20 },
    { t: 1000, coarse: true, odometerKm: 100 },
  ]);
});

test('a poll ahead of a lagging stream drops no frame', () => {
  const receiveLateFrame = t => receiveFrame(t, t + 700);
  expect(
    mergeTimestamps(
      receiveLateFrame(0),
      receivePoll(600, 800),
      receiveLateFrame(250),
      receiveLateFrame(500),
      receiveLateFrame(750),
    ),
  ).toEqual([0, 250, 500, 600, 750]);
});

test('a poll waits no more than a second for a stalled stream', () => {
  expect(
    mergeTimestamps(receiveFrame(0), receivePoll(100), advanceTo(900)),
  ).toEqual([0]);
  expect(
    mergeTimestamps(receiveFrame(0), receivePoll(100), advanceTo(1000)),
  ).toEqual([0, 100]);
});

test.each([receiveFrame, receivePoll])(
  'one reading from the future blocks none after it',
  receive => {
    expect(
      mergeTimestamps(
        receive(0),
        receive(DAY, 2000),
        receive(DAY, 3000),
        receive(4000),
      ),
    ).toEqual([0, 4000]);
    expect(
      mergeTimestamps(receive(DAY, 0), receive(2000), receive(4000)),
    ).toEqual([2000, 4000]);
  },
);

test('a first frame from hours ago does not start the recording', () => {
  expect(
    mergeTimestamps(
      receiveFrame(0, DAY),
      receiveFrame(DAY + 1),
      receiveFrame(DAY + 2),
    ),
  ).toEqual([DAY + 1, DAY + 2]);
});

test.each([HOUR, -HOUR])(
  'a phone whose clock is off by %d ms loses nothing',
  offsetMs => {
    const timestamps = [DAY, DAY + 10_000, DAY + 20_000];
    expect(
      mergeTimestamps(...timestamps.map(t => receivePoll(t, t + offsetMs))),
    ).toEqual(timestamps);
  },
);

test("a real jump of the car's clock is followed once a second reading agrees", () => {
  expect(
    mergeTimestamps(
      receivePoll(0),
      receivePoll(HOUR, 10_000),
      receivePoll(HOUR + 10_000, 20_000),
    ),
  ).toEqual([0, HOUR, HOUR + 10_000]);
});

test('two polls that overtake the stream are both kept', () => {
  expect(
    mergeTimestamps(
      receiveFrame(500),
      receivePoll(600),
      receivePoll(900),
      advanceTo(2000),
    ),
  ).toEqual([500, 600, 900]);
});
