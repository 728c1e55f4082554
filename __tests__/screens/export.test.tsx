import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/utils/clock';
import { setUpExport } from '../support/exports';
import { parseCsv } from '../support/parsers';
import {
  advance,
  aWorldWithCar,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import { steadyDrive } from '../support/samples';
import { S } from '../support/world';

/** Opens the Export screen of a stored drive, signed out. */
async function openExportScreen(samples = steadyDrive(600)) {
  const { world } = await setUpExport(samples);
  await world.relaunch();
  await renderApp(world);
  await pressByRole(world, 'button', /recordings/i);
  await pressByRole(world, 'button', /^Drive/);
  await pressByRole(world, 'button', 'Export');
  await screen.findByRole('radio', { name: /CSV samples/ });
  return world;
}

/** Suspends the next export before it creates its file. Returns a function that resumes it. */
function suspendNextExport(world) {
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  const { create } = world.files;
  jest.spyOn(world.files, 'create').mockImplementationOnce(async name => {
    await resumed;
    return create(name);
  });
  return async () => {
    resume();
    await advance(world);
  };
}

test('the chosen format is shared while signed out', async () => {
  const world = await openExportScreen();
  await pressByRole(world, 'radio', /GPX route/);
  await pressByRole(world, 'button', 'Share GPX');
  expect(world.owner.shared).toMatchObject([
    { mimeType: 'application/gpx+xml' },
  ]);
});

test('without positions, GPX is explained and cannot be chosen', async () => {
  await openExportScreen(
    steadyDrive(60, 10, () => ({ lat: undefined, lon: undefined })),
  );
  expect(
    screen.getByText('Not available: the car reported no position'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /GPX route/ })).toBeNull();
});

test.each(['Cancel', 'Back'])(
  '%s during an export shares nothing and leaves no file',
  async button => {
    const world = await openExportScreen();
    const resumeExport = suspendNextExport(world);
    await pressByRole(world, 'button', 'Share CSV');
    expect(
      screen.getByRole('progressbar', { name: 'Preparing the file' }),
    ).toBeOnTheScreen();

    await pressByRole(world, 'button', button);
    await resumeExport();
    expect(world.owner.shared).toEqual([]);
    expect(world.files.names()).toEqual([]);
  },
);

test('a failed write is shown, and the export can be repeated', async () => {
  const world = await openExportScreen();
  jest.spyOn(world.files, 'create').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressByRole(world, 'button', 'Share CSV');
  expect(
    await screen.findByText('The file could not be made'),
  ).toBeOnTheScreen();

  await pressByRole(world, 'button', 'Share CSV');
  expect(world.owner.shared).toHaveLength(1);
});

test('a running recording exports as many rows as the screen announces', async () => {
  const world = await aWorldWithCar();
  const { recorder } = world.services;
  world.control.drive(S);
  await recorder.getState().start(S, 'drive');
  await world.clock.advance(MINUTE);
  await recorder.getState().pause(S);
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Recordings').at(-1));
  await pressByRole(world, 'button', 'Details');
  await pressByRole(world, 'button', 'Export');
  await pressByRole(world, 'button', 'Share CSV');

  const rows = parseCsv(Buffer.from(world.owner.shared[0].bytes).toString());
  expect(
    screen.getByText(`Every reading, in ${rows.length} spreadsheet rows`),
  ).toBeOnTheScreen();
});
