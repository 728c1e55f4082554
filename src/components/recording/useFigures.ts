import { useTranslation } from 'react-i18next';
import { figureOf, type FigureKey } from '../../analysis/figures';
import { useFormat } from '../../hooks/useFormat';
import type { RecordingStats } from '../../types/summary';
import { FIGURE_LOOKS } from './figureLooks';

/** Gives a figure as a tile's props. */
export function useFigures(stats: RecordingStats, vin: string) {
  const { t } = useTranslation();
  const format = useFormat(vin);
  return (key: FigureKey) => {
    const { label, measure, note } = figureOf(key, stats, format, t);
    return { label, measure, note, ...FIGURE_LOOKS[key] };
  };
}
