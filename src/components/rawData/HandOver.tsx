import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { maskReply } from '../../analysis/rawData/mask';
import { useAction } from '../../hooks/useAction';
import { useCramped } from '../../hooks/useCramped';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Dialog, Pill, SwitchRow } from '../common';

interface Props {
  text: string;
  fileName: string;
}

/** Copies or shares a whole reply, after asking what to hide. */
const HandOver = ({ text, fileName }: Props) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  const cramped = useCramped();
  const [way, setWay] = useState<'copy' | 'share'>();
  const [hidePrivate, setHidePrivate] = useState(true);

  const close = () => {
    setWay(undefined);
    setHidePrivate(true);
  };

  const handOver = useAction(async () => {
    const safe = maskReply(text, hidePrivate);
    close();
    if (way === 'copy') {
      device.copyText(safe);
      toast.success(t('common.copied'));
    } else {
      const file = await device.files.create(fileName);
      await file.append(safe);
      await file.share('application/json');
    }
  });

  return (
    <>
      <Pill
        icon={cramped ? undefined : 'copy'}
        label={t('rawData.copyAll')}
        onPress={() => setWay('copy')}
      />
      <Pill
        icon={cramped ? undefined : 'share-nodes'}
        label={t('common.share')}
        busy={handOver.busy}
        onPress={() => setWay('share')}
      />
      {way && (
        <Dialog
          title={t(`rawData.${way}Title`)}
          message={t('rawData.tokensMasked')}
          confirm={{ label: t(`common.${way}`), onPress: handOver.run }}
          onDismiss={close}
        >
          <SwitchRow
            icon="eye-slash"
            label={t('rawData.hidePrivate')}
            value={hidePrivate}
            onChange={setHidePrivate}
          />
        </Dialog>
      )}
    </>
  );
};

export default HandOver;
