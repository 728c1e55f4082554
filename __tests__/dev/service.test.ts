import { CARS } from '../../dev/car/profiles';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { S } from '../support/world';
import { aSignedInCaller } from './wire';

const CAR = `/vehicles/${CARS.s.id}`;

describe('reads', () => {
  it('writes ids that a parsed number cannot hold', async () => {
    const { call } = await aSignedInCaller();
    const { text, response } = await call('/products');
    expect(text).toContain('"id":31415926535897931,');
    expect((await call(`/vehicles/${response[0].id}`)).status).toBe(404);
    expect((await call(`/vehicles/${response[0].id_s}`)).status).toBe(200);
    expect((await call('/vehicles')).status).toBe(412);
  });

  it('talks in miles, and gives the position only when asked', async () => {
    const { data, control } = await aSignedInCaller();
    control.set(S, { odometerKm: 1609.344 });
    const { response } = await data();
    expect(response.vehicle_state.odometer).toBe(1000);
    expect(response.drive_state).not.toHaveProperty('latitude');
    const located = await data(CARS.s, '?endpoints=location_data');
    expect(located.response.drive_state.latitude).toBe(52.2681);
    expect(located.response).not.toHaveProperty('charge_state');
  });

  it('lets a car sleep 15 minutes after the last read of its data', async () => {
    const { call, data, clock, control } = await aSignedInCaller();
    await clock.advance(10 * MINUTE);
    await data();
    await clock.advance(14 * MINUTE);
    expect((await call(CAR)).response.state).toBe('online');
    await clock.advance(MINUTE);
    expect((await call(CAR)).response.state).toBe('asleep');
    expect(control.awakeCalls(S)).toBe(1);
    expect((await data()).status).toBe(408);
  });

  it('wakes a car after a delay', async () => {
    const { call, clock, control } = await aSignedInCaller();
    control.sleep(S, 'offline');
    expect((await call(`${CAR}/wake_up`, {})).response.state).toBe('offline');
    await clock.advance(6 * SECOND);
    expect((await call(CAR)).response.state).toBe('offline');
    await clock.advance(SECOND);
    expect((await call(CAR)).response.state).toBe('online');
  });

  it('measures the way to chargers from the car', async () => {
    const { call } = await aSignedInCaller();
    const { response } = await call(`${CAR}/nearby_charging_sites`);
    expect(response.superchargers[0].distance_miles).toBeCloseTo(3.42);
  });
});

describe('faults', () => {
  it('limits the rate in three forms, until the time is up', async () => {
    const { call, clock, control } = await aSignedInCaller();
    control.rateLimit(30);
    expect((await call(CAR)).headers.get('Retry-After')).toBe('30');
    control.rateLimit(30, 'reset');
    expect((await call(CAR)).headers.get('RateLimit-Reset')).toBe('30');
    control.rateLimit(30, 'text');
    await clock.advance(10 * SECOND);
    expect(await call(CAR)).toMatchObject({
      status: 429,
      text: 'Retry in 20 seconds',
    });
    await clock.advance(20 * SECOND);
    expect((await call(CAR)).status).toBe(200);
  });

  it('fails the next calls on one route', async () => {
    const { call, data, control } = await aSignedInCaller();
    control.failNext('vehicle_data', { status: 503 }, 2);
    await Promise.all([data(), call(CAR), data(), data()]);
    expect(control.requests(CAR).map(({ status }) => status)).toEqual([
      503, 200, 503, 200,
    ]);
  });

  it('loses a reply after carrying the call out', async () => {
    const { command, clock, control } = await aSignedInCaller();
    control.loseReply('actuate_trunk');
    void command('actuate_trunk', { which_trunk: 'rear' });
    await clock.advance(MINUTE);
    expect(control.state(S).rearTrunkOpen).toBe(true);
    expect(control.requests('actuate_trunk')).toMatchObject([
      { body: { which_trunk: 'rear' }, status: null },
    ]);
  });
});

describe('the stream', () => {
  it('sends one frame of a parked car, in the order asked, then disconnects', async () => {
    const { subscribe, clock } = await aSignedInCaller({ start: 1e12 });
    const heard = await subscribe('soc,speed,odometer');
    await clock.advance(MINUTE);
    expect(heard).toMatchObject([
      { msg_type: 'control:hello' },
      { msg_type: 'data:update', value: '1000000000000,72,,92097.4' },
      { msg_type: 'data:error', error_type: 'vehicle_disconnected' },
    ]);
  });

  it('sends four frames a second while driving, until it is dropped', async () => {
    const { subscribe, clock, control } = await aSignedInCaller();
    control.drive(S);
    await clock.advance(5 * SECOND);
    const heard = await subscribe('speed');
    await clock.advance(10 * SECOND);
    expect(heard).toHaveLength(2 + 40);
    control.dropStream();
    await clock.advance(SECOND);
    expect(heard.slice(42)).toEqual(['closed']);
    expect(control.openStreams()).toBe(0);
  });

  it('greets before it refuses a token', async () => {
    const { subscribe } = await aSignedInCaller();
    expect(await subscribe('speed', 'wrong')).toMatchObject([
      { msg_type: 'control:hello' },
      { error_type: 'client_error' },
    ]);
  });
});
