import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { SectionCard, SettingsRow } from '../common';

const RECALL_SEARCH = 'https://service.tesla.com/vin-recall-search';

const VinCheck = ({ vin }: { vin: string }) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  const open = useAction(() => device.browser.open(RECALL_SEARCH));

  const copy = () => {
    device.copyText(vin);
    toast.success(t('recalls.vinCopied'));
  };

  return (
    <SectionCard title={t('recalls.check')}>
      <SettingsRow
        icon="copy"
        label={t('recalls.copyVin')}
        note={vin}
        onPress={copy}
      />
      <SettingsRow
        icon="arrow-up-right-from-square"
        hue="sky"
        label={t('recalls.openSearch')}
        note={t('recalls.openSearchHint')}
        onPress={open.run}
      />
    </SectionCard>
  );
};

export default VinCheck;
