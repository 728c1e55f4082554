import { withPulse } from '../../src/utils/clock';

test('a pulse runs overdue timers once, in order, while the real ones stall', () => {
  let now = 0;
  const stalled = [];
  const clock = withPulse({
    now: () => now,
    after(_, run) {
      stalled.push(run);
      return () => {};
    },
  });
  const ran = [];
  clock.after(20, () => ran.push('second'));
  clock.after(10, () => ran.push('first'));
  clock.after(5, () => ran.push('cancelled'))();
  clock.after(99, () => ran.push('later'));
  now = 30;
  clock.pulse();
  expect(ran).toEqual(['first', 'second']);
  stalled.forEach(run => run());
  expect(ran).toEqual(['first', 'second', 'later']);
});

test('setting the clock back does not put off a stalled timer', () => {
  let now = 5000;
  const clock = withPulse({ now: () => now, after: () => () => {} });
  const run = jest.fn();
  clock.after(10, run);
  now = 0;
  clock.pulse();
  expect(run).not.toHaveBeenCalled();
  now = 10;
  clock.pulse();
  expect(run).toHaveBeenCalledTimes(1);
  expect(clock.steady()).toBe(5010);
});
