/** For icons, thin bars and chart series. Never for text. */
export const HUES = [
  'green',
  'yellow',
  'orange',
  'red',
  'purple',
  'blue',
  'sky',
  'grey',
] as const;

export type Hue = (typeof HUES)[number];

const shared = {
  primary: '#08820e',
  dangerFill: '#ab1e3e',
  infoFill: '#0071f3',
  /** Text and icons on the three fills above. */
  onFill: '#ffffff',
  shadow: 'rgba(0, 0, 0, 0.15)',
  red: '#d03a3a',
  purple: '#a100ff',
  blue: '#3a5fd0',
  sky: '#118ad6',
  grey: '#6e6e6e',
};

/** Text colours pass on `page`, `card` and `strip` with no margin: never fade them. */
export const light = {
  ...shared,
  page: '#ffffff',
  card: '#ebebeb',
  strip: '#ebebeb',
  border: '#e4e4e7',
  tileBorder: '#cccccc',
  outline: '#878787',
  track: '#c9c9c9',
  /** Behind an accent icon, as on the active tab. */
  tint: '#cee8d7',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  muted: '#6a6a6a',
  accent: '#087c0d',
  danger: '#ab1e3e',
  warning: '#a95205',
  green: '#259b33',
  yellow: '#858e04',
  orange: '#d56406',
  carPaint: '#fafafa',
  carShade: '#cfd1d4',
  carSeam: '#a9abaf',
  carGlass: '#15181b',
  carSheen: '#4a5158',
  carTyre: '#2a2a2a',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

export const dark: Palette = {
  ...shared,
  page: '#000000',
  card: '#1b1a1b',
  strip: '#171717',
  border: '#303030',
  tileBorder: '#303030',
  outline: '#666666',
  track: '#383838',
  tint: '#232725',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#ffffff',
  muted: '#828282',
  accent: '#3ad04b',
  danger: '#e04d6e',
  warning: '#f87a0c',
  green: '#3ad04b',
  yellow: '#e8f80c',
  orange: '#f87a0c',
  carPaint: '#5b5e63',
  carShade: '#2b2d30',
  carSeam: '#7b7e83',
  carGlass: '#050607',
  carSheen: '#23282d',
  carTyre: '#4a4a4a',
};
