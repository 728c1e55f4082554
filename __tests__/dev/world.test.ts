import { SECOND } from '../../src/utils/clock';
import { aWorld, S, THREE, X } from '../support/world';

const vinsOf = ({ cars }) => cars.getState().vehicles.map(car => car.vin);

it.each([0, 300])(
  'signs the real app in with a latency of %d ms, and keeps that over a relaunch',
  async latencyMs => {
    const world = await aWorld({ latencyMs });
    await world.signIn();
    const services = await world.relaunch();
    expect(services.account.getState().connections).toEqual(['owner']);
    expect(vinsOf(services)).toEqual([S, THREE, X]);
  },
);

it('leaves a killed app no timer, socket, subscription or write', async () => {
  const world = await aWorld();
  await world.signIn();
  const { api, cars, clock, device, settings } = world.services;
  const heard = jest.fn();
  api.openStream(cars.getState().vehicles[0], () => undefined);
  clock.after(SECOND, heard);
  device.location.watch(heard);
  await world.clock.advance(0);
  expect(world.control.openStreams()).toBe(1);

  world.kill();
  void settings.getState().change({ appearance: 'dark' }).finally(heard);
  world.phone.move({ lat: 1, lon: 1 });
  await world.clock.advance(2 * SECOND);

  expect(heard).not.toHaveBeenCalled();
  expect(world.control.openStreams()).toBe(0);
  await world.relaunch();
  expect(world.services.settings.getState().appearance).toBe('system');
});

it('cuts calls and sockets in airplane mode', async () => {
  const world = await aWorld();
  await world.signIn();
  const { api, cars } = world.services;
  const events = [];
  api.openStream(cars.getState().vehicles[0], event => events.push(event));
  await world.clock.advance(0);

  world.setAirplaneMode(true);
  expect(events.map(event => event.type)).toEqual(['sample', 'closed']);
  await expect(api.listVehicles()).rejects.toThrow('unreachable');
});

it('holds frozen timers until the thaw', async () => {
  const world = await aWorld();
  const fired = jest.fn();
  world.freezeTimers(true);
  world.ports.device.clock.after(SECOND, fired);
  await world.clock.advance(5 * SECOND);
  expect(fired).not.toHaveBeenCalled();
  world.freezeTimers(false);
  expect(fired).toHaveBeenCalledTimes(1);
});
