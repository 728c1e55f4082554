import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
} from 'react-native';
import FormScrollView from '../../src/components/common/FormScrollView';
import { renderInShell } from '../support/renderInShell';

const emitKeyboardEvent = name =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

describe('a form with a 44 pt input focused at y = 500', () => {
  const { scrollTo } = ScrollView.prototype;
  const resizeForm = height =>
    fireEvent(screen.getByTestId('form'), 'layout', {
      nativeEvent: { layout: { height } },
    });

  beforeEach(() => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_content, onSuccess) => onSuccess(0, 500, 300, 44),
    });
    scrollTo.mockClear();
    render(<FormScrollView testID="form" />);
    resizeForm(700);
  });

  test('scrolls to it if the keyboard event follows the resize, as on iOS', () => {
    resizeForm(400);
    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo.mock.calls).toEqual([[{ y: 192 }]]);
  });

  test('scrolls to it if the resize follows the keyboard event, as on Android', () => {
    emitKeyboardEvent('keyboardDidShow');
    resizeForm(400);

    expect(scrollTo.mock.calls).toEqual([[{ y: 192 }]]);
  });

  test('keeps its offset if the input is still visible', () => {
    fireEvent.scroll(screen.getByTestId('form'), {
      nativeEvent: { contentOffset: { y: 300 } },
    });
    resizeForm(400);
    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test('toasts are inside the view that avoids the keyboard', async () => {
  await renderInShell(<TextInput />);
  const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(
    within(avoidingView).getByTestId('toastAnimatedContainer'),
  ).toBeOnTheScreen();
});
