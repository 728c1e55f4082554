import { fireEvent, screen } from '@testing-library/react-native';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';
import { steadyDrive, storeRecording } from '../support/samples';
import { S } from '../support/world';

async function openDetail(samples) {
  const world = await aWorldWithCar();
  await storeRecording(world.services.database, samples, { vin: S });
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Recordings').at(-1));
  await advance(world);
  fireEvent.press(await screen.findByText(/^\d\d:\d\d · /));
  await screen.findByLabelText('Export');
  return world;
}

async function openReplay(samples) {
  const world = await openDetail(samples);
  fireEvent.press(screen.getByLabelText('Replay'));
  await screen.findByLabelText('Timeline');
  return world;
}

/** One step is a fiftieth of the recording. */
const incrementTimeline = () =>
  fireEvent(screen.getByLabelText('Timeline'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

test.each([
  ['no samples', [], 'No samples'],
  ['one sample', steadyDrive(0), 'No driving recorded'],
])(
  'a recording with %s says so and offers no replay',
  async (_, samples, expectedTitle) => {
    await openDetail(samples);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Replay')).toBeNull();
  },
);

test('a drive with no position replays on a dial', async () => {
  await openReplay(
    steadyDrive(500, 10, () => ({ lat: undefined, lon: undefined })),
  );
  incrementTimeline();
  expect(
    await screen.findByLabelText('Driven: 2 %, No position recorded'),
  ).toBeOnTheScreen();
});

test('a drive with no power replays with no energy, not with 0', async () => {
  await openReplay(steadyDrive(500, 10, () => ({ powerKw: undefined })));
  expect(
    screen.getByLabelText('Energy used so far: not available'),
  ).toBeOnTheScreen();
});

test('a seek in ten streamed hours shows the figures up to that time', async () => {
  await openReplay(steadyDrive(36_000, 0.25));
  for (let step = 0; step < 45; step++) {
    incrementTimeline();
  }
  expect(
    await screen.findByLabelText('Distance so far: 648.0 km'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Energy used so far: 162.00 kWh'),
  ).toBeOnTheScreen();
});

test('the system map of the detail screen leaves a drag to the page', async () => {
  await openDetail(steadyDrive(500, 10));
  expect(screen.getByTestId('map').props.interactive).toBe(false);
});

test('the system map of a replay gets the pose at the playhead', async () => {
  const samples = steadyDrive(500, 10);
  await openReplay(samples);
  incrementTimeline();
  await screen.findByLabelText('Distance so far: 0.2 km');
  expect(screen.getByTestId('map').props.marker.pose.get()).toEqual({
    lat: expect.closeTo(samples[1].lat, 6),
    lon: expect.closeTo(samples[1].lon, 6),
    headingDeg: 45,
  });
});

test('a replay recovers from a failed read', async () => {
  const world = await openDetail(steadyDrive(500, 10));
  jest
    .spyOn(world.services.database.samples, 'covering')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  fireEvent.press(screen.getByLabelText('Replay'));
  fireEvent.press(await screen.findByLabelText('Try again'));
  expect(await screen.findByLabelText('Speed: 72 km/h')).toBeOnTheScreen();
});
