import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useLocationPrimer } from '../../hooks/useLocationPrimer';
import { useLocationSettingsPrompt } from '../../hooks/useLocationSettingsPrompt';
import { useRecorder } from '../../hooks/useRecorder';
import { SwitchRow } from '../common';

interface Props {
  vin: string;
}

const AutoStartRow = ({ vin }: Props) => {
  const { t } = useTranslation();
  const explainLocation = useLocationPrimer();
  const promptForSettings = useLocationSettingsPrompt();
  const isRecording = useRecorder(state => vin in state.live);
  const armed = useRecorder(state => state.armed.includes(vin));
  const arm = useRecorder(state => state.arm);
  const disarm = useRecorder(state => state.disarm);

  const toggle = useAction(async (on: boolean) => {
    if (!on) {
      disarm(vin);
    } else if ((await explainLocation()) && !(await arm(vin))) {
      await promptForSettings();
    }
  });
  const armedState = isRecording ? 'recording' : 'on';

  return (
    <SwitchRow
      icon="wand-magic-sparkles"
      hue="green"
      label={t('recordings.auto.label')}
      note={t(`recordings.auto.${armed ? armedState : 'off'}`)}
      value={armed}
      onChange={toggle.run}
    />
  );
};

export default AutoStartRow;
