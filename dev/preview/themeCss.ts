import { dark, fonts, light, type ColorRole } from '../../src/theme';

const faces = [...Object.values(fonts), 'FontAwesome6Free-Solid'].map(
  name =>
    `@font-face { font-family: '${name}'; src: url(/preview/fonts/${name}.ttf); }`,
);

const colors = (Object.keys(light) as ColorRole[]).map(
  role => `--${role}: light-dark(${light[role]}, ${dark[role]});`,
);

/** The app's fonts, and its palette for what the preview draws around it. */
export const themeCss = `${faces.join('\n')}
:root { color-scheme: light dark; ${colors.join(' ')} }`;
