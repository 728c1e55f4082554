import { useTranslation } from 'react-i18next';
import type { Reading } from '../../types/reading';
import { isKnown } from '../../utils/numbers';
import { Badge, ProgressBar, StatusRow, Tile } from '../common';
import { stateWord } from './carStatus';

const SoftwareUpdate = ({ software }: Pick<Reading, 'software'>) => {
  const { t } = useTranslation();
  const { updateStatus, updateVersion, downloadPercent, installPercent } =
    software;
  if (!updateStatus) {
    return null;
  }
  const label = t('dashboard.update');
  const status = stateWord(t, 'updateStates', updateStatus);
  const percent = { downloading: downloadPercent, installing: installPercent }[
    updateStatus
  ];
  return isKnown(percent) ? (
    <Tile label={label} note={updateVersion}>
      <ProgressBar label={status} share={percent / 100} />
    </Tile>
  ) : (
    <StatusRow
      icon="download"
      hue="sky"
      label={label}
      value={updateVersion}
      trailing={<Badge tone="info" label={status} />}
    />
  );
};

export default SoftwareUpdate;
