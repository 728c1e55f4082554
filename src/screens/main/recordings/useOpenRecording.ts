import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenRecording(): (id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    id => navigation.navigate('RecordingDetail', { id }),
    [navigation],
  );
}
