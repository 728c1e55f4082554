import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Dialog, OptionMenu } from '../../src/components/common';
import { renderInShell } from '../support/renderInShell';

afterEach(() => jest.restoreAllMocks());

async function openMenu() {
  await renderInShell(
    <OptionMenu label="Region" options={[{ value: 'eu', label: 'Europe' }]} />,
  );
  fireEvent.press(screen.getByLabelText('Region'));
  await act(async () => {});
}

async function renderDialog(layout) {
  await renderInShell(<Dialog title="Add a note" />);
  fireEvent(screen.getByTestId('modal'), 'layout', { nativeEvent: { layout } });
}

test('a dialog is no taller than the space above the keyboard', async () => {
  await renderDialog({ width: 400, height: 300 });

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: 276 });
});

test("a dialog's outer layer on iOS keeps to the maximum width on a tablet", async () => {
  await renderDialog({ width: 1000, height: 800 });

  expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({
    width: 420,
  });
});

test("an open menu consumes Android's Back", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMenu();

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
});

test('opening a menu dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openMenu();

  expect(dismissKeyboard).toHaveBeenCalled();
});
