import { dark, HUES, light } from '../../src/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [low, high] = [one, other].map(luminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

test('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each([
  ['light', light],
  ['dark', dark],
])('the %s palette', (_, colors) => {
  const grounds = ['page', 'card', 'strip'];
  const below = (least, inks, fills) =>
    inks.flatMap(ink =>
      fills
        .filter(fill => contrast(colors[ink], colors[fill]) < least)
        .map(fill => `${ink} on ${fill}`),
    );

  test('keeps text at 4.5', () => {
    expect(
      below(4.5, ['text', 'muted', 'accent', 'danger', 'warning'], grounds),
    ).toEqual([]);
    expect(
      below(4.5, ['onFill'], ['primary', 'dangerFill', 'infoFill']),
    ).toEqual([]);
  });

  test('keeps graphics at 3', () => {
    expect(below(3, [...HUES, 'outline'], grounds)).toEqual([]);
    expect(below(3, ['accent'], ['tint', 'track'])).toEqual([]);
  });
});
