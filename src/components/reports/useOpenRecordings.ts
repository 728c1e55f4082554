import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '../../analysis/reports/period';
import type { RecordingKind } from '../../types/recording';

/** Returns a function that opens the list of the car's recordings in a range of days. */
export function useOpenRecordings(vin: string) {
  const navigation = useNavigation();
  return ({ from, to }: DayRange, kind?: RecordingKind) =>
    navigation.navigate('RecordingList', { vin, kind, days: { from, to } });
}
