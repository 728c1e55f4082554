import BackupSection from '../../../components/backup/BackupSection';
import RestoreSection from '../../../components/backup/RestoreSection';
import { Screen } from '../../../components/common';
import ImportSection from '../../../components/import/ImportSection';

const YourDataScreen = () => (
  <Screen>
    <BackupSection />
    <RestoreSection />
    <ImportSection />
  </Screen>
);

export default YourDataScreen;
