import { fireEvent, screen } from '@testing-library/react-native';
import { metresBetween } from '../../src/utils/geo';
import { createPlace } from '../support/logbook';
import { aWorldWithCar, pressByText, renderApp } from '../support/renderApp';

const PLACE = createPlace({ name: 'Depot', radiusM: 300 });

let world;

beforeEach(async () => {
  world = await aWorldWithCar();
  await world.services.database.places.save(PLACE);
  await renderApp(world);
  for (const text of ['Reports', 'Logbook', 'Places', PLACE.name]) {
    await pressByText(world, text);
  }
});

test("the native map receives a circle of the place's radius", () => {
  const [{ points }] = screen.getAllByTestId('map').at(-1).props.lines;
  const radii = points.map(point => Math.round(metresBetween(PLACE, point)));
  expect(new Set(radii)).toEqual(new Set([300]));
});

test('a failed save shows an error and keeps the typed name', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Warehouse');
  world.faults.writes = true;
  await pressByText(world, 'Save');
  expect(
    await screen.findByText(world.services.t('errors.unknown')),
  ).toBeTruthy();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warehouse');
});
