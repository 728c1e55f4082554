import { roundPreservingSum } from '../../src/utils/numbers';

test.each([
  { terms: [2.7135, 0.1428], digits: 2, expected: [2.71, 0.15] },
  { terms: [1.006, 1.006], digits: 2, expected: [1.01, 1] },
  { terms: [10.4, 10.4, 10.4], digits: 0, expected: [10, 11, 10] },
])(
  '$terms round to $expected, which preserves their sum',
  ({ terms, digits, expected }) => {
    expect(roundPreservingSum(terms, digits)).toEqual(expected);
  },
);
