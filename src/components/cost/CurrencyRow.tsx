import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSettings } from '../../hooks/useSettings';
import { SettingsRow, SingleFieldDialog } from '../common';

const CURRENCY_CODE = /^[A-Z]{3}$/;

const CurrencyRow = () => {
  const { t } = useTranslation();
  const { currency } = useMoneyFormat();
  const change = useSettings(state => state.change);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="coins"
        hue="yellow"
        label={t('cost.currency.label')}
        value={currency}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SingleFieldDialog
          title={t('cost.currency.label')}
          label={t('cost.currency.code')}
          hint={t('cost.currency.hint')}
          autoCapitalize="characters"
          autoCorrect={false}
          initialText={currency}
          schema={z
            .string()
            .trim()
            .toUpperCase()
            .regex(CURRENCY_CODE, t('cost.currency.invalid'))}
          onSave={code => change({ currency: code })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default CurrencyRow;
