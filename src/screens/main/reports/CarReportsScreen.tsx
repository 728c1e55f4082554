import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Dropdown,
  LoadedView,
  Screen,
  StateCard,
} from '../../../components/common';
import { useColumn } from '../../../components/common/usePage';
import type { CarProps } from '../../../components/frame/withActiveCar';
import ReportSections from '../../../components/reports/ReportSections';
import { useKnownVehicles, useVehicle } from '../../../hooks/useCars';
import { useFormat } from '../../../hooks/useFormat';
import { useLatestRecordingDay } from '../../../hooks/useReports';
import { useSettings } from '../../../hooks/useSettings';
import { space } from '../../../theme';

type Props = StaticScreenProps<{ vin: string } | undefined>;

/** Opens on the month of the latest recording, which for a sold car may be years ago. */
const LatestReports = ({ vehicle }: CarProps) => {
  const { vin } = vehicle;
  const navigation = useNavigation();
  return (
    <LoadedView loaded={useLatestRecordingDay(vin)}>
      {latestDay => (
        <ReportSections
          vehicle={vehicle}
          initialDay={latestDay}
          onOpenRecordings={() => navigation.navigate('RecordingList', { vin })}
        />
      )}
    </LoadedView>
  );
};

/** The reports of any stored car. Unlike the Reports tab, it needs no account. */
const CarReportsScreen = ({ route: { params } }: Props) => {
  const { t } = useTranslation();
  const { carName } = useFormat();
  const column = useColumn();
  const vehicles = useKnownVehicles();
  const activeVin = useSettings(state => state.activeVin);
  const [selectedVin, setSelectedVin] = useState(params?.vin ?? activeVin);
  const vehicle = useVehicle(selectedVin) ?? vehicles[0];

  if (!vehicle) {
    return (
      <Screen>
        <StateCard
          icon="chart-simple"
          title={t('recordings.list.empty')}
          message={t('recordings.list.emptyHelp')}
        />
      </Screen>
    );
  }
  return (
    <>
      <View style={[column, styles.carSelector]}>
        <Dropdown
          label={t('frame.car')}
          options={vehicles.map(car => ({
            value: car.vin,
            label: carName(car),
          }))}
          value={vehicle.vin}
          onChange={setSelectedVin}
        />
      </View>
      <LatestReports key={vehicle.vin} vehicle={vehicle} />
    </>
  );
};

export default CarReportsScreen;

const styles = StyleSheet.create({
  carSelector: { paddingTop: space.md },
});
