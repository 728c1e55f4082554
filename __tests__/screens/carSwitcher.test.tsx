import { screen } from '@testing-library/react-native';
import { CARS } from '../../dev/car/profiles';
import {
  aWorldWithCar,
  pressByRole,
  pressByText,
  renderApp,
} from '../support/renderApp';

test('switching cars updates the status on a tab that does not read the car', async () => {
  const world = await aWorldWithCar();
  await renderApp(world);
  await pressByRole(world, 'button', /^Reports/);
  world.control.sleep(CARS.x.vin);

  await pressByRole(world, 'button', /^Switch car/);
  await pressByText(world, CARS.x.name);

  expect(await screen.findByLabelText('Car status: Asleep')).toBeOnTheScreen();
});
