import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { HOUR, SECOND } from '../../src/utils/clock';
import { carsOf, connectFleet } from '../support/account';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';
import { aWorld, S, THREE, X } from '../support/world';

const selectCar = (world, vin) =>
  world.services.settings.getState().change({ activeVin: vin });

describe('the quick actions', () => {
  test('toggle the climate', async () => {
    const world = await aWorldWithCar();
    await renderApp(world);

    fireEvent.press(screen.getByLabelText('Climate, Off'));
    await advance(world, 7 * SECOND);
    fireEvent.press(screen.getByLabelText('Climate, On'));
    await advance(world, SECOND);

    expect(world.control.commands(S)).toMatchObject([
      { name: 'auto_conditioning_start' },
      { name: 'auto_conditioning_stop' },
    ]);
  });

  test('are hidden for a car that needs a key', async () => {
    await renderApp(await aWorldWithCar(THREE));

    expect(screen.getByText('2021 Model 3')).toBeOnTheScreen();
    expect(screen.queryByText('Unlock')).toBeNull();
  });
});

test('an offline launch shows the stored snapshot with its age', async () => {
  const world = await aWorldWithCar();
  await carsOf(world).refreshCar(S);
  world.setAirplaneMode(true);
  await world.clock.advance(2 * HOUR);
  await world.relaunch();

  await renderApp(world);

  expect(screen.getByLabelText('Battery level: 72 %')).toBeOnTheScreen();
  expect(screen.getByText('Updated 2 h ago')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unlock')).toBeDisabled();
});

test('a result that arrives after a switch of cars names its own car', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  world.control.sleep(S);
  fireEvent.press(screen.getByText('Lock'));
  await advance(world);
  fireEvent.press(within(screen.getByLabelText('Wake car?')).getByText('Wake'));
  await advance(world);

  await act(() => selectCar(world, X));
  await advance(world, 10 * SECOND);

  expect(screen.getByText('Silver Arrow: Car locked')).toBeOnTheScreen();
  expect(world.control.commands(X)).toEqual([]);
});

test('toggling a schedule that has no days opens its form', async () => {
  const world = await aWorld();
  const schedule = {
    id: 7,
    days_of_week: 0,
    enabled: true,
    start_enabled: true,
    start_time: 22 * 60,
  };
  world.control.set(X, { chargeSchedules: [schedule] });
  await connectFleet(world);
  await selectCar(world, X);
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Controls')[0]);
  fireEvent.press(await screen.findByText('Schedules'));

  fireEvent(screen.getByLabelText(/^Starts /), 'valueChange', false);

  expect(await screen.findByText('Send to car')).toBeOnTheScreen();
});

test('a screen reader can adjust a slider', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Controls')[0]);
  const slider = await screen.findByRole('adjustable', {
    name: 'Charge limit',
  });

  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advance(world);

  expect(world.control.state(S).chargeLimit).toBe(81);
});

test('the garage opener shows a rate limit', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Controls')[0]);
  fireEvent.press(await screen.findByText('Garage'));
  world.control.rateLimit(30);

  fireEvent.press(await screen.findByLabelText('Refresh'));

  expect(await screen.findByText('Try again in 30 s')).toBeOnTheScreen();
});
