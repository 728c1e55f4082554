import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Measure } from '../../utils/format';

/** A named value, as the tiles show it. */
export interface Figure {
  label: string;
  measure: Measure | string;
  icon?: IconName;
  hue?: Hue;
}

/** Makes a tile one stop for a screen reader, such as "Inside: 68 °F". */
export function spokenAsOne(
  label: string,
  measure: Measure | string,
  note?: string,
) {
  const value =
    typeof measure === 'string'
      ? measure
      : `${measure.value} ${measure.unit ?? ''}`.trim();
  return {
    accessible: true,
    role: 'group',
    'aria-label': `${label}: ${value}${note ? `, ${note}` : ''}`,
  } as const;
}
