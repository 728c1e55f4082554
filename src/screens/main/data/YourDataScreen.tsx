import BackupSection from '../../../components/backup/BackupSection';
import RestoreSection from '../../../components/backup/RestoreSection';
import { Screen } from '../../../components/common';

const YourDataScreen = () => (
  <Screen>
    <BackupSection />
    <RestoreSection />
  </Screen>
);

export default YourDataScreen;
