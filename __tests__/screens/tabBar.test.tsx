import { screen } from '@testing-library/react-native';
import { aWorldWithCar, renderApp } from '../support/renderApp';

test('a tab announces its title and position on iOS', async () => {
  await renderApp(await aWorldWithCar());

  expect(screen.getByLabelText('Controls, tab, 2 of 5')).toBeOnTheScreen();
});
