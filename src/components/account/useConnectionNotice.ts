import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useActiveVehicle } from '../../hooks/useCars';
import { useConnection } from '../../hooks/useConnection';
import { useDollars, useFleetBill } from '../../hooks/useFleet';
import { useKeys } from '../../hooks/useKeys';
import { useNow } from '../../hooks/useNow';
import { HOUR, SECOND } from '../../utils/clock';
import { waitText } from '../../utils/errorText';
import type { Banner } from '../common';

/** The most pressing thing to say about the way to the car, if any. */
export function useConnectionNotice(): ComponentProps<typeof Banner> | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offline, retryAt, apiClosed, cap } = useConnection();
  const ended = useAccount(state => state.ended);
  const signIn = useAction(useAccount(state => state.signIn));
  const { costUsd, capUsd } = useFleetBill();
  const dollars = useDollars();
  const activeVin = useActiveVehicle()?.vin;
  const isPaired = useKeys(state =>
    state.paired.some(vin => vin === activeVin),
  );
  const now = useNow(retryAt ? SECOND : HOUR);

  const toFleet = (label: string) => ({
    label,
    onPress: () => navigation.navigate('FleetSetup'),
  });

  if (offline) {
    return {
      tone: 'warning',
      icon: 'plug-circle-xmark',
      title: t('account.banner.offline'),
      message: t(
        isPaired
          ? 'account.banner.offlinePairedMessage'
          : 'account.banner.offlineMessage',
      ),
    };
  }
  if (retryAt && retryAt > now) {
    return {
      tone: 'warning',
      icon: 'hourglass-half',
      title: waitText(retryAt - now, t),
      message: t('errors.rateLimited'),
    };
  }
  if (apiClosed) {
    return {
      tone: 'danger',
      title: t('account.banner.closed'),
      message: t('account.banner.closedMessage'),
      action: toFleet(t('account.banner.setUp')),
    };
  }
  if (cap !== 'ok') {
    return {
      tone: cap === 'near' ? 'warning' : 'danger',
      title: t(`account.banner.cap.${cap}`),
      message: t(`account.banner.capMessage.${cap}`, {
        cost: dollars(costUsd),
        cap: dollars(capUsd, 0),
      }),
      action: toFleet(t('account.banner.changeCap')),
    };
  }
  if (ended === 'owner') {
    return {
      title: t('account.banner.ownerEnded'),
      message: t('account.banner.ownerEndedMessage'),
      action: {
        label: t('account.signIn'),
        onPress: signIn.run,
        busy: signIn.busy,
      },
    };
  }
  return ended
    ? {
        title: t('account.banner.fleetEnded'),
        action: toFleet(t('account.signIn')),
      }
    : null;
}
