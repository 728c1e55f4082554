import { useTranslation } from 'react-i18next';
import { typeScale, type TextVariant } from '../../theme';
import type { Measure } from '../../utils/format';
import Text from './Text';

interface Props {
  measure: Measure | string;
  variant?: TextVariant;
}

/** A value with its muted unit. A missing one is quiet, and takes the same height. */
const MeasureText = ({ measure, variant = 'value' }: Props) => {
  const { t } = useTranslation();
  const { value, unit }: Measure =
    typeof measure === 'string' ? { value: measure } : measure;
  const small = variant === 'reading' ? 'body' : 'label';
  const { lineHeight } = typeScale[variant];

  if (value === t('common.notAvailable')) {
    return (
      <Text variant={small} color="muted" style={{ lineHeight }}>
        {value}
      </Text>
    );
  }
  return (
    <Text variant={variant}>
      {value}
      {!!unit && (
        <Text
          variant={small}
          color="muted"
          style={{ lineHeight }}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
};

export default MeasureText;
