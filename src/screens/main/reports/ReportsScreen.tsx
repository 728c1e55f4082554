import { useNavigation } from '@react-navigation/native';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import ReportSections from '../../../components/reports/ReportSections';
import { useToday } from '../../../hooks/useToday';

const ReportsScreen = ({ vehicle }: CarProps) => {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ReportSections
      vehicle={vehicle}
      initialDay={today}
      onOpenRecordings={() =>
        navigation.navigate('Tabs', { screen: 'Recordings' })
      }
    />
  );
};

export default withActiveCar(ReportsScreen);
