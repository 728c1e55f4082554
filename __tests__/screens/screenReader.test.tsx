import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner, Dialog, Text, TextField } from '../../src/components/common';
import { renderInShell } from '../support/renderInShell';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

/** TalkBack ignores `accessibilityViewIsModal`, which the library's own queries honour. */
function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (
    element &&
    element.props.importantForAccessibility !== 'no-hide-descendants'
  ) {
    element = element.parent;
  }
  return element !== null;
}

const Page = ({ dialogTitles }) => (
  <>
    <Text>Controls</Text>
    {dialogTitles.map(title => (
      <Dialog key={title} title={title} />
    ))}
  </>
);

test('only the topmost dialog is reachable', async () => {
  await renderInShell(<Page dialogTitles={['Add a note', 'Discard?']} />);

  expect(
    ['Controls', 'Add a note', 'Discard?'].filter(isHiddenFromTalkBack),
  ).toEqual(['Controls', 'Add a note']);
});

test('the screen is reachable again once its dialog closes', async () => {
  await renderInShell(<Page dialogTitles={['Add a note']} />);
  screen.rerender(<Page dialogTitles={[]} />);

  expect(isHiddenFromTalkBack('Controls')).toBe(false);
});

test("a field's error is announced once", () => {
  render(<TextField label="Name" value="" error="Enter a name" />);
  screen.rerender(<TextField label="Name" value=" " error="Enter a name" />);

  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name']]);
});

test('an error banner is announced', () => {
  render(<Banner tone="danger" title="Sign-in failed" />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Sign-in failed');
});
