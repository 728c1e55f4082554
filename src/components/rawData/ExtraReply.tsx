import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExtraReply } from '../../hooks/useExtraReply';
import { useWake } from '../../hooks/useWake';
import type { ExtraData } from '../../types/carApi';
import type { Vehicle } from '../../types/vehicle';
import { failedWith } from '../../utils/carError';
import { ErrorCard, Skeleton, StateCard } from '../common';
import ReplyBrowser from './ReplyBrowser';

interface Props {
  vehicle: Vehicle;
  kind: ExtraData;
  header: ReactNode;
}

const ExtraReply = ({ vehicle, kind, header }: Props) => {
  const { t } = useTranslation();
  const wake = useWake(vehicle);
  const { data, error, reload, busy } = useExtraReply(vehicle, kind);

  const failure =
    wake && failedWith(error, 'carUnavailable') ? (
      <StateCard
        icon="moon"
        hue="blue"
        title={t('errors.carUnavailable')}
        message={t('rawData.wakeFirst')}
        action={wake}
      />
    ) : (
      <ErrorCard error={error} onRetry={reload} />
    );

  return (
    <ReplyBrowser
      header={header}
      reply={data}
      fileName={`${kind}.json`}
      refresh={{ run: reload, busy }}
      placeholder={error && !busy ? failure : <Skeleton />}
    />
  );
};

export default ExtraReply;
