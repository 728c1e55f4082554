import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dropdown } from '../../../components/common';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import ExtraReply from '../../../components/rawData/ExtraReply';
import VehicleData from '../../../components/rawData/VehicleData';
import type { ExtraData } from '../../../types/carApi';

type Source = 'vehicleData' | ExtraData;

const SOURCES: Source[] = [
  'vehicleData',
  'nearbyChargers',
  'releaseNotes',
  'serviceData',
];

const RawDataScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const [source, setSource] = useState<Source>('vehicleData');
  const header = (
    <Dropdown
      label={t('rawData.source')}
      options={SOURCES.map(value => ({
        value,
        label: t(`rawData.sources.${value}`),
      }))}
      value={source}
      onChange={setSource}
    />
  );
  return source === 'vehicleData' ? (
    <VehicleData vehicle={vehicle} header={header} />
  ) : (
    <ExtraReply key={source} vehicle={vehicle} kind={source} header={header} />
  );
};

export default withActiveCar(RawDataScreen);
