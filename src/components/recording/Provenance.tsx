import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSampleCount } from '../../hooks/useSampleCount';
import type { Recording } from '../../types/recording';
import { Text } from '../common';

/** Where the samples came from, and how many there are. */
const Provenance = ({ recording }: { recording: Recording }) => {
  const { t } = useTranslation();
  const format = useFormat(recording.vin);
  const count = useSampleCount(recording);
  const samples = t('detail.samples', { count, shown: format.number(count) });
  return (
    <Text variant="label" color="muted" center>
      {`${t(`detail.sources.${recording.source}`)} · ${samples}`}
    </Text>
  );
};

export default Provenance;
