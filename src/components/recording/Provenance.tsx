import { useTranslation } from 'react-i18next';
import { formatSampleCount } from '../../analysis/recordingLabels';
import { useFormat } from '../../hooks/useFormat';
import { useSampleCount } from '../../hooks/useSampleCount';
import type { Recording } from '../../types/recording';
import { Text } from '../common';

/** Where the samples came from, and how many there are. */
const Provenance = ({ recording }: { recording: Recording }) => {
  const { t } = useTranslation();
  const format = useFormat(recording.vin);
  const samples = formatSampleCount(t, format, useSampleCount(recording));
  return (
    <Text variant="label" color="muted" center>
      {`${t(`detail.sources.${recording.source}`)} · ${samples}`}
    </Text>
  );
};

export default Provenance;
