import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { PairingFailure } from '../../types/keys';
import { Banner } from '../common';

interface Props {
  failure: PairingFailure;
  tone: 'warning' | 'danger';
}

/** Says why Bluetooth does not reach the car, and what to do about it. */
const BluetoothBanner = ({ failure, tone }: Props) => {
  const { t } = useTranslation();
  const { bluetooth, platform } = useServices().device;
  const openSettings = useAction(() => bluetooth.openSettings());
  const isRefused = failure === 'refused';
  return (
    <Banner
      tone={tone}
      title={t(`keys.status.${failure}.title`)}
      message={t(
        isRefused && platform === 'android'
          ? 'keys.status.refused.androidMessage'
          : `keys.status.${failure}.message`,
      )}
      action={
        isRefused
          ? { label: t('keys.openSettings'), onPress: openSettings.run }
          : undefined
      }
    />
  );
};

export default BluetoothBanner;
