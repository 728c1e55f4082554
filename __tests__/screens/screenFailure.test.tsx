import { fireEvent, screen } from '@testing-library/react-native';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a pushed screen that throws offers a way back', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const world = await aWorldWithCar();
  // Rendering a null recall throws a TypeError.
  jest.spyOn(world.services.api, 'recalls').mockResolvedValue([null]);
  await renderApp(world);

  fireEvent.press(screen.getByText('Recalls'));
  fireEvent.press(await screen.findByText('Go back'));
  await advance(world);

  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  expect(screen.getByText('Battery and range')).toBeOnTheScreen();
});
