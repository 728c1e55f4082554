import { parseFrame } from '../../src/networking/stream';
import { SECOND } from '../../src/utils/clock';
import { accountOf, aSignedInWorld, carOf, pathsOf } from '../support/account';
import { S } from '../support/world';

const update = value =>
  parseFrame(JSON.stringify({ msg_type: 'data:update', value }));

async function listen(world, seconds) {
  const events = [];
  const stream = world.services.api.openStream(carOf(world, S), event =>
    events.push(event),
  );
  await world.clock.advance(seconds * SECOND);
  return { stream, events };
}

test('a row is read in the order subscribed, and made metric', () => {
  expect(
    update('1000,50,100.5,80,120,90,50.1,8.6,-0,D,200,180,91').sample,
  ).toEqual({
    t: 1000,
    coarse: true,
    speedKmh: expect.closeTo(80.4672),
    odometerKm: expect.closeTo(161.739),
    soc: 80,
    elevationM: 120,
    headingDeg: 90,
    lat: 50.1,
    lon: 8.6,
    powerKw: 0,
    gear: 'D',
    ratedRangeKm: expect.closeTo(321.8688),
  });
});

test('empty cells are missing, and garbage is no event', () => {
  expect(update('1000,,0,,,,0,0,,,,,').sample).toStrictEqual({
    t: 1000,
    coarse: true,
  });
  expect([update('nonsense'), update(null), parseFrame('{')]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a truncated row is no event', () => {
  expect(update('1000,50,10')).toBeUndefined();
});

test('a binary frame with invalid UTF-8 is no event', () => {
  expect(parseFrame(Uint8Array.of(0x7b, 0xff))).toBeUndefined();
});

test('a standing car disconnects, and the same socket can subscribe again', async () => {
  const world = await aSignedInWorld();
  const { stream, events } = await listen(world, 15);
  expect(events.map(event => event.type)).toEqual([
    'sample',
    'carDisconnected',
  ]);

  world.control.drive(S);
  stream.subscribeAgain();
  await world.clock.advance(10 * SECOND);
  expect(events.at(-1).sample.gear).toBe('D');

  stream.close();
  const count = events.length;
  await world.clock.advance(10 * SECOND);
  expect(events).toHaveLength(count);
  expect(world.control.openStreams()).toBe(0);
});

test('after a refused token, the next stream has a fresh one', async () => {
  const world = await aSignedInWorld();
  world.control.expireTokens();
  expect((await listen(world, 2)).events).toEqual([
    { type: 'closed', cause: 'tokenRefused' },
  ]);
  const { events } = await listen(world, 2);
  expect(events[0].type).toBe('sample');
  expect(pathsOf(world, '/token')).toHaveLength(1);
  expect(accountOf(world).connections).toEqual(['owner']);

  world.control.dropStream();
  await world.clock.advance(SECOND);
  expect(events.at(-1)).toEqual({ type: 'closed', cause: 'socket' });
});
