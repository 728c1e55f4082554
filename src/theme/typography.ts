/** PostScript names, so that one string finds the face on every platform. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const step = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  reading: step(fonts.semibold, 28, 36),
  heading: step(fonts.medium, 20, 28),
  title: step(fonts.medium, 16, 24),
  value: step(fonts.semibold, 16, 24),
  body: step(fonts.regular, 14, 20),
  strong: step(fonts.medium, 14, 20),
  pill: step(fonts.medium, 13, 18),
  strongLabel: step(fonts.medium, 12, 16),
  label: step(fonts.regular, 12, 16),
  tiny: step(fonts.medium, 11, 14),
};

export type TextVariant = keyof typeof typeScale;
