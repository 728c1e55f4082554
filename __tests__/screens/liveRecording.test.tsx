import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advance,
  aWorldWithCar,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import { S } from '../support/world';

let world;

beforeEach(async () => {
  world = await aWorldWithCar();
  await world.services.recorder.getState().start(S, 'drive');
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Recordings').at(-1));
  await advance(world, 2000);
});

test('a parked car shows Parked as its speed', () => {
  expect(screen.getByLabelText('Speed: Parked')).toBeOnTheScreen();
});

test.each([
  [100, 'is ignored', false],
  [500, 'takes effect', true],
])('a tap %d ms after Stop %s', async (delayMs, _, checked) => {
  await pressByRole(world, 'button', 'Stop');
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await pressByRole(world, 'radio', 'Charges');
  expect(
    screen.getByRole('radio', { name: 'Charges', checked }),
  ).toBeOnTheScreen();
});
