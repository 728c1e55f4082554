import { screen } from '@testing-library/react-native';
import { aRecording, aVehicle } from '../support/builders';
import { aWorldWithCar, pressByRole, renderApp } from '../support/renderApp';
import { aWorld, S } from '../support/world';

const SOLD_CAR = aVehicle({ id: null, displayName: 'Sold car' });
const IMPORTED_CAR = aVehicle({
  id: null,
  vin: '5YJ3E1EA0KF000002',
  displayName: 'Imported car',
});

/** Stores `vehicle` with one drive of 42 km that starts at the ISO time `start`. */
async function saveHistory(
  { services: { cars, database } },
  vehicle,
  start = '2019-06-10T08:00:00Z',
) {
  await cars.getState().reload(() => database.vehicles.save([vehicle]));
  await database.recordings.save(
    aRecording({
      id: start,
      vin: vehicle.vin,
      startedAt: Date.parse(start),
      stats: { distanceKm: 42, durationS: 1800 },
    }),
  );
}

const findHeading = name => screen.findByRole('heading', { name });

test('signed out, the reports open on the month of the latest recording', async () => {
  const world = await aWorld();
  await saveHistory(world, SOLD_CAR);
  await renderApp(world);
  await pressByRole(world, 'button', 'Reports');
  expect(await findHeading('June 2019')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Distance: 42/)).toBeOnTheScreen();
});

test('the car selector switches to another stored car', async () => {
  const world = await aWorld();
  await saveHistory(world, SOLD_CAR);
  await saveHistory(world, IMPORTED_CAR, '2020-03-05T08:00:00Z');
  await world.services.settings.getState().change({ activeVin: SOLD_CAR.vin });
  await renderApp(world);
  await pressByRole(world, 'button', 'Reports');
  await pressByRole(world, 'button', 'Car: Sold car');
  await pressByRole(world, 'menuitem', 'Imported car');
  expect(await findHeading('March 2020')).toBeOnTheScreen();
});

test("signed out, an empty period links to the car's recordings", async () => {
  const world = await aWorld();
  await saveHistory(world, SOLD_CAR);
  await renderApp(world);
  await pressByRole(world, 'button', 'Reports');
  await pressByRole(world, 'button', 'Next month');
  await pressByRole(world, 'button', 'Go to Recordings');
  expect(await findHeading('History')).toBeOnTheScreen();
});

test("the car switcher opens a sold car's reports without making it active", async () => {
  const world = await aWorldWithCar();
  await saveHistory(world, SOLD_CAR);
  await renderApp(world);
  await pressByRole(world, 'button', /^Switch car/);
  await pressByRole(world, 'menuitem', /Reports of Sold car/);
  expect(await findHeading('June 2019')).toBeOnTheScreen();
  expect(world.services.settings.getState().activeVin).toBe(S);
});

test("an account without cars leads to a sold car's reports", async () => {
  const world = await aWorld();
  await world.signIn('none');
  await saveHistory(world, SOLD_CAR);
  await renderApp(world);
  await pressByRole(world, 'button', /Sold car/);
  expect(await findHeading('June 2019')).toBeOnTheScreen();
});
