/** SVG path data and stroke widths. The app icons are generated from the same shapes in assets/logo.svg. */
export const logo = {
  viewBox: '0 0 64 64',
  dial: {
    d: 'M13.6 53.4A26 26 0 1 1 54.5 22M57.9 32.7v.01M56.4 43.9v.01M50.4 53.4v.01',
    strokeWidth: 6.5,
  },
  bolt: {
    d: 'M35.5 20.5 22.5 39h8.2l-2.2 13.5L41.5 34h-8.2z',
    strokeWidth: 2.5,
  },
};
