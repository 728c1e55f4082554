import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CostedCharge } from '../../analysis/cost/costReport';
import { describeCostSource } from '../../analysis/cost/labels';
import { useFormat } from '../../hooks/useFormat';
import { StatusRow, Touchable } from '../common';
import CostText from './CostText';

const ChargeRow = ({ recording, cost }: CostedCharge) => {
  const { id, startedAt, zone, stats } = recording;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Touchable onPress={() => navigation.navigate('RecordingDetail', { id })}>
      <StatusRow
        label={cost.place?.name ?? t('places.unnamed')}
        value={`${format.dateTime(startedAt, zone)} · ${format.text('energy', stats.energyAddedKwh, 1)}`}
        note={
          cost.source === 'tariff' ? undefined : describeCostSource(t, cost)
        }
        trailing={<CostText amount={cost.amount} />}
      />
    </Touchable>
  );
};

export default memo(ChargeRow);
