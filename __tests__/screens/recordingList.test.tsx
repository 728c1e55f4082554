import { fireEvent, screen } from '@testing-library/react-native';
import { aRecording } from '../support/builders';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';
import { S } from '../support/world';

const DRIVE_ROW = { name: 'Drive' };
const CHARGE_ROW = { name: 'Charge' };

async function renderRecordingsTab() {
  const world = await aWorldWithCar();
  const { recordings } = world.services.database;
  await recordings.save(aRecording({ id: 'drive', vin: S }));
  await recordings.save(aRecording({ id: 'charge', vin: S, kind: 'charge' }));
  await renderApp(world);
  fireEvent.press(screen.getAllByText('Recordings').at(-1));
  await advance(world);
  return { world, recordings };
}

const fireRowAction = actionName =>
  fireEvent(screen.getByRole('button', DRIVE_ROW), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test("a screen reader's Delete action removes the row after confirmation", async () => {
  const { world, recordings } = await renderRecordingsTab();
  fireRowAction('delete');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await advance(world);
  expect(await recordings.list()).toMatchObject([{ id: 'charge' }]);
  expect(screen.queryByRole('button', DRIVE_ROW)).toBeNull();
});

test('a note is saved without its surrounding spaces', async () => {
  const { world, recordings } = await renderRecordingsTab();
  fireRowAction('note');
  fireEvent.changeText(await screen.findByLabelText('Note'), ' To the lake ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advance(world);
  expect((await recordings.get('drive')).note).toBe('To the lake');
});

test('the Charges filter hides drives', async () => {
  const { world } = await renderRecordingsTab();
  fireEvent.press(screen.getByRole('radio', { name: 'Charges' }));
  await advance(world);
  expect(screen.getByRole('button', CHARGE_ROW)).toBeOnTheScreen();
  expect(screen.queryByRole('button', DRIVE_ROW)).toBeNull();
});
