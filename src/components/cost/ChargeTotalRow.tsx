import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat, usePersistCurrency } from '../../hooks/useMoneyFormat';
import { useServices } from '../../hooks/useServices';
import { createDecimalSchema, formatDecimalInput } from '../../utils/decimal';
import { SettingsRow, SingleFieldDialog } from '../common';

interface Props {
  recordingId: string;
  enteredAmount: number | null;
}

const ChargeTotalRow = ({ recordingId, enteredAmount }: Props) => {
  const { t } = useTranslation();
  const { database, device } = useServices();
  const { currency } = useMoneyFormat();
  const persistCurrency = usePersistCurrency();
  const [isEditing, setIsEditing] = useState(false);
  const { decimalSeparator } = device.region;
  const title = t(
    enteredAmount === null ? 'cost.charge.enterTotal' : 'cost.charge.editTotal',
  );

  const saveTotal = async (amount: number | null) => {
    await persistCurrency();
    await database.chargeTotals.save(recordingId, amount);
  };

  return (
    <>
      <SettingsRow
        icon="receipt"
        hue="sky"
        label={title}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SingleFieldDialog
          title={title}
          label={t('cost.charge.totalLabel')}
          hint={t('cost.charge.totalHint')}
          unit={currency}
          inputMode="decimal"
          initialText={formatDecimalInput(enteredAmount, decimalSeparator)}
          schema={createDecimalSchema(t, decimalSeparator)}
          onSave={saveTotal}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default ChargeTotalRow;
