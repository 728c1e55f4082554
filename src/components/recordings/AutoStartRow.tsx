import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useLocationPrimer } from '../../hooks/useLocationPrimer';
import { useRecorder } from '../../hooks/useRecorder';
import { useToast } from '../../hooks/useToast';
import { SwitchRow } from '../common';

interface Props {
  vin: string;
}

const AutoStartRow = ({ vin }: Props) => {
  const { t } = useTranslation();
  const toast = useToast();
  const explainLocation = useLocationPrimer();
  const armed = useRecorder(state => state.armed.includes(vin));
  const arm = useRecorder(state => state.arm);
  const disarm = useRecorder(state => state.disarm);

  const toggle = useAction(async (on: boolean) => {
    if (!on) {
      disarm(vin);
    } else if ((await explainLocation()) && !(await arm(vin))) {
      toast.error(
        t('recordings.auto.refused'),
        t('recordings.auto.refusedHelp'),
      );
    }
  });

  return (
    <SwitchRow
      icon="wand-magic-sparkles"
      hue="green"
      label={t('recordings.auto.label')}
      note={t(armed ? 'recordings.auto.on' : 'recordings.auto.off')}
      value={armed}
      onChange={toggle.run}
    />
  );
};

export default AutoStartRow;
