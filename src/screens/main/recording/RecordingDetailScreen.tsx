import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LoadedView,
  Screen,
  TileGrid,
} from '../../../components/common';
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
        loaded.data && (
          <TileGrid>
            {!!loaded.data.stats.durationS && (
              <Button
                icon="play"
                label={t('detail.replay')}
                onPress={() => navigation.navigate('Replay', { id })}
              />
            )}
            <Button
              variant="outline"
              icon="arrow-up-from-bracket"
              label={t('common.export')}
              onPress={() => navigation.navigate('Export', { id })}
            />
          </TileGrid>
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
