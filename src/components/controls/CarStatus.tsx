import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useConnection';
import { useErrorText } from '../../hooks/useErrorText';
import type { useLiveReading } from '../../hooks/useLiveReading';
import type { Vehicle } from '../../types/vehicle';
import { AgeLine, Banner, IconButton, Row, Text } from '../common';

interface Props {
  vehicle: Vehicle;
  live: ReturnType<typeof useLiveReading>;
  action?: ReactNode;
}

/** How old the state on the controls is, and why it could not be read again. */
const CarStatus = ({ vehicle, live, action }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { offline, retryAt, apiClosed } = useConnection();
  const hasBanner = offline || retryAt || apiClosed;

  return (
    <>
      <Row spread>
        {live.snapshot ? (
          <AgeLine
            at={live.snapshot.takenAt}
            live={vehicle.state === 'online' && !offline}
          />
        ) : (
          <Text variant="label" color="muted">
            {t('controls.notRead')}
          </Text>
        )}
        <Row gap="xs">
          {action}
          <IconButton
            icon="rotate"
            label={t('common.refresh')}
            busy={live.refreshing}
            onPress={live.refresh}
          />
        </Row>
      </Row>
      {!!live.error && !hasBanner && (
        <Banner
          tone="warning"
          title={t('controls.readFailed')}
          message={errorText(live.error)}
        />
      )}
    </>
  );
};

export default CarStatus;
