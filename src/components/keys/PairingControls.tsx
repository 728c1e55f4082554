import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeys } from '../../hooks/useKeys';
import { Button, Row, Spinner, Text } from '../common';
import BluetoothBanner from './BluetoothBanner';

/** Starts pairing, and says how it goes. Leaving the screen cancels it. */
const PairingControls = ({ vin }: { vin: string }) => {
  const { t } = useTranslation();
  const { pairing, pair, cancelPairing } = useKeys(state => state);
  useEffect(() => cancelPairing, [cancelPairing, vin]);

  if (pairing && pairing.step !== 'failed') {
    return (
      <>
        <Row role="status" aria-live="polite" style={styles.status}>
          <Spinner />
          <Text variant="strong">{t(`keys.pair.${pairing.step}`)}</Text>
        </Row>
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={cancelPairing}
        />
      </>
    );
  }
  return (
    <>
      {pairing && <BluetoothBanner tone="danger" failure={pairing.failure} />}
      <Button
        label={t(pairing ? 'common.retry' : 'keys.pair.start')}
        onPress={() => pair(vin)}
      />
    </>
  );
};

export default PairingControls;

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
});
