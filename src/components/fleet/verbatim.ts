/** Props for a field whose text the keyboard must leave as it is. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
