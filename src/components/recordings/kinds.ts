export const KIND_LOOKS = {
  drive: { icon: 'route', hue: 'green' },
  charge: { icon: 'bolt', hue: 'sky' },
} as const;

export const KINDS = ['drive', 'charge'] as const;
