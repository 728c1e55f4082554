import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnections } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSnapshot } from '../../hooks/useCars';
import { useLocationPrimer } from '../../hooks/useLocationPrimer';
import { useRecorder } from '../../hooks/useRecorder';
import { useCarSettings, useSettings } from '../../hooks/useSettings';
import type { LiveSource, RecordingKind } from '../../types/recording';
import { Button, FilterPills, SectionCard, Text, Tile } from '../common';
import { KIND_LOOKS, KINDS } from './kinds';

const SOURCES = [
  { value: 'stream', icon: 'tower-broadcast' },
  { value: 'poll', icon: 'stopwatch' },
] as const;

interface Props {
  vin: string;
}

const StartCard = ({ vin }: Props) => {
  const { t } = useTranslation();
  const { source, pollSeconds } = useCarSettings(vin);
  const changeCar = useSettings(state => state.changeCar);
  const startRecording = useRecorder(state => state.start);
  const explainLocation = useLocationPrimer();
  const billed = useConnections()[0] === 'fleet';
  const charging = useSnapshot(vin)?.reading.charging.state === 'Charging';
  const [chosenKind, setKind] = useState<RecordingKind>();
  const kind = chosenKind ?? (charging ? 'charge' : 'drive');
  const hints = billed
    ? ({ drive: 'fleet', charge: 'fleetCharge' } as const)
    : ({ drive: source, charge: 'charge' } as const);

  const chooseSource = useAction((chosen: LiveSource) =>
    changeCar(vin, { source: chosen }),
  );
  const start = useAction(async () => {
    if (await explainLocation()) {
      await startRecording(vin, kind);
    }
  });

  return (
    <SectionCard title={t('recordings.new')} icon="circle-dot" hue="red">
      <Tile>
        <FilterPills
          fill
          label={t('recordings.kind')}
          options={KINDS.map(value => ({
            value,
            label: t(`common.kinds.${value}`),
            icon: KIND_LOOKS[value].icon,
          }))}
          value={kind}
          onChange={setKind}
        />
        {kind === 'drive' && !billed && (
          <FilterPills
            fill
            label={t('recordings.source')}
            options={SOURCES.map(option => ({
              ...option,
              label: t(`recordings.sources.${option.value}`),
            }))}
            value={source}
            onChange={chooseSource.run}
          />
        )}
        <Text variant="label" color="muted">
          {t(`recordings.hints.${hints[kind]}`, { seconds: pollSeconds })}
        </Text>
      </Tile>
      <Button label={t('recordings.start')} onPress={start.run} />
    </SectionCard>
  );
};

export default StartCard;
