import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { toMetric, unitOf } from '../../utils/units';
import { Slider } from '../common';

/** In metres for `km`, and in feet for `mi`. */
const RANGES = {
  km: { min: 25, max: 1000, step: 25 },
  mi: { min: 100, max: 3300, step: 100 },
};

interface Props {
  radiusM: number;
  onChange(radiusM: number): void;
}

const RadiusSlider = ({ radiusM, onChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toMetres = (length: number) =>
    toMetric(length, unitOf('length', format.units));
  return (
    <Slider
      {...RANGES[format.units.distanceUnit]}
      label={t('places.editor.radius')}
      value={format.convert('length', radiusM)}
      format={length => format.text('length', toMetres(length))}
      onChange={length => onChange(toMetres(length))}
    />
  );
};

export default RadiusSlider;
