import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, LoadedView, Screen } from '../../../components/common';
import Gone from '../../../components/recording/Gone';
import RecordingDetail from '../../../components/recording/RecordingDetail';
import { useRecordingDetail } from '../../../hooks/useRecording';

type Props = StaticScreenProps<{ id: string }>;

const RecordingDetailScreen = ({ route }: Props) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loaded = useRecordingDetail(id);
  return (
    <Screen
      footer={
        !!loaded.data?.stats.durationS && (
          <Button
            icon="play"
            label={t('detail.replay')}
            onPress={() => navigation.navigate('Replay', { id })}
          />
        )
      }
    >
      <LoadedView loaded={loaded} empty={<Gone />}>
        {open => <RecordingDetail open={open} />}
      </LoadedView>
    </Screen>
  );
};

export default RecordingDetailScreen;
