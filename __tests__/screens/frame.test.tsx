import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../src/App';
import { NewerDatabaseError } from '../../src/database/migrations';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';
import { S } from '../support/world';

test('shows the logo while storage opens', () => {
  render(<App services={new Promise(() => {})} views={{}} />);
  expect(screen.getByText('Odowatt')).toBeOnTheScreen();
});

test.each([
  [new NewerDatabaseError(), 'Update Odowatt to continue'],
  [new Error('disk I/O error'), 'Your history could not be opened'],
])('explains why storage did not open: %p', async (error, expectedMessage) => {
  render(<App services={Promise.reject(error)} views={{}} />);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a screen that throws can be tried again, and stops no recording', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const world = await aWorldWithCar();
  const { recorder } = world.services;
  const getSampleCount = () =>
    recorder.getState().live[S].recording.sampleCount;
  world.control.drive(S);
  await recorder.getState().start(S, 'drive');

  let shouldThrow = true;
  const Map = () => {
    if (shouldThrow) {
      throw new Error('No map');
    }
    return null;
  };
  await renderApp(world, { Map });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  const countBefore = getSampleCount();
  await advance(world, 5000);
  expect(getSampleCount()).toBeGreaterThan(countBefore);

  shouldThrow = false;
  fireEvent.press(screen.getByText('Try again'));
  await advance(world);
  expect(screen.getByText('Battery and range')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('pulling the Dashboard reads the car again', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  world.control.set(S, { chargeLimit: 95 });
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(screen.getByLabelText('Charge limit: 95 %')).toBeOnTheScreen();
});

test('an ended sign-in leads to Welcome from any page, and the next to the cars', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Settings')[0]);
  fireEvent.press(await screen.findByText('About'));

  world.control.revokeTokens();
  await act(() =>
    Promise.allSettled([world.services.cars.getState().refreshCar(S)]),
  );
  fireEvent.press(await screen.findByText('Sign in with car account'));
  expect(await screen.findByText('Your cars')).toBeOnTheScreen();
});
