import { useTranslation } from 'react-i18next';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';
import { useKeys } from '../../hooks/useKeys';
import { SectionCard, SettingsRow, StatusRow } from '../common';

const RemoveKeyCard = ({ vin }: { vin: string }) => {
  const { t } = useTranslation();
  const forgetCar = useKeys(state => state.forgetCar);
  const remove = useDestructiveAction(
    () => forgetCar(vin),
    () => ({
      title: t('keys.remove.title'),
      message: t('keys.remove.message'),
      confirmLabel: t('common.delete'),
    }),
  );
  return (
    <SectionCard title={t('keys.remove.section')}>
      <StatusRow
        icon="car"
        hue="grey"
        label={t('keys.remove.inCar')}
        note={t('keys.remove.inCarNote')}
      />
      <SettingsRow
        danger
        icon="trash"
        label={t('keys.remove.action')}
        busy={remove.busy}
        onPress={remove.run}
      />
    </SectionCard>
  );
};

export default RemoveKeyCard;
