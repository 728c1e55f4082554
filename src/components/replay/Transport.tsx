import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATES, type Playback } from '../../hooks/usePlayback';
import { FilterPills, IconButton, Row } from '../common';

const Transport = ({ playback }: { playback: Playback }) => {
  const { playing, toggle, rate, setRate } = playback;
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <IconButton
        large
        variant="primary"
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'replay.pause' : 'replay.play')}
        onPress={toggle}
      />
      <View style={styles.rates}>
        <FilterPills
          fill
          label={t('replay.rate')}
          options={RATES.map(value => ({
            value,
            label: t('replay.times', { rate: value }),
          }))}
          value={rate}
          onChange={setRate}
        />
      </View>
    </Row>
  );
};

export default memo(Transport);

const styles = StyleSheet.create({ rates: { flex: 1 } });
