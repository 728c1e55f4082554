import { useCallback, useState, type ReactNode } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useWake } from '../../hooks/useWake';
import type { ExtraData } from '../../types/carApi';
import type { Vehicle } from '../../types/vehicle';
import { failedWith } from '../../utils/carError';
import { ErrorCard, Skeleton, StateCard } from '../common';
import { useTranslation } from 'react-i18next';
import ReplyBrowser from './ReplyBrowser';

interface Props {
  vehicle: Vehicle;
  kind: ExtraData;
  header: ReactNode;
}

/** Asks the car when it is opened, and keeps nothing. */
const ExtraReply = ({ vehicle, kind, header }: Props) => {
  const { t } = useTranslation();
  const { api, clock } = useServices();
  const wake = useWake(vehicle);
  const [busy, setBusy] = useState(false);
  const { data, error, reload } = useLoaded(
    useCallback(async () => {
      setBusy(true);
      const raw = await api
        .readExtra(vehicle, kind)
        .finally(() => setBusy(false));
      return { raw, takenAt: clock.now() };
    }, [api, clock, vehicle, kind]),
  );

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
