import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import type { Hue } from '../../theme';
import type { RecordingExportKind } from '../../types/exports';
import {
  SectionCard,
  SettingsRow,
  Stack,
  StatusRow,
  Text,
  type IconName,
} from '../common';

interface Props {
  open: OpenRecording;
  selected: RecordingExportKind;
  onSelect(kind: RecordingExportKind): void;
  disabled: boolean;
}

interface Choice {
  kind: RecordingExportKind;
  icon: IconName;
  hue: Hue;
}

const CHOICES: Choice[] = [
  { kind: 'samples', icon: 'file-csv', hue: 'green' },
  { kind: 'statistics', icon: 'table-list', hue: 'purple' },
  { kind: 'report', icon: 'file-pdf', hue: 'red' },
  { kind: 'route', icon: 'map-location-dot', hue: 'sky' },
];

const ExportChoices = ({ open, selected, onSelect, disabled }: Props) => {
  const { vin, kind: recordingKind, sampleCount } = open.recording;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const hasPosition = !!open.overview.traces.route?.length;

  const descriptions: Record<RecordingExportKind, string> = {
    samples: t('exports.kinds.samples.description', {
      count: sampleCount,
      rowCount: format.number(sampleCount),
    }),
    statistics: t('exports.kinds.statistics.description'),
    report: t(`exports.kinds.report.description.${recordingKind}`),
    route: t('exports.kinds.route.description'),
  };

  const renderChoice = ({ kind, icon, hue }: Choice) =>
    kind === 'route' && !hasPosition ? (
      <StatusRow
        key={kind}
        icon={icon}
        hue="grey"
        label={t('exports.kinds.route.label')}
        note={t('exports.kinds.route.noPosition')}
      />
    ) : (
      <SettingsRow
        key={kind}
        icon={icon}
        hue={hue}
        label={t(`exports.kinds.${kind}.label`)}
        note={descriptions[kind]}
        selected={kind === selected}
        disabled={disabled}
        onPress={() => onSelect(kind)}
      />
    );

  return (
    <Stack gap="md">
      <SectionCard title={t('exports.format')}>
        <Stack role="radiogroup" aria-label={t('exports.format')}>
          {CHOICES.map(renderChoice)}
        </Stack>
      </SectionCard>
      <Text variant="label" color="muted" center>
        {t('exports.destinations')}
      </Text>
    </Stack>
  );
};

export default ExportChoices;
