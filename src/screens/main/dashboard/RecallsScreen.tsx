import { useCallback } from 'react';
import { LoadedView, Screen } from '../../../components/common';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import RecallAnswer from '../../../components/recalls/RecallAnswer';
import VinCheck from '../../../components/recalls/VinCheck';
import { useFormat } from '../../../hooks/useFormat';
import { useLoaded } from '../../../hooks/useLoaded';
import { useServices } from '../../../hooks/useServices';

const RecallsScreen = ({ vehicle }: CarProps) => {
  const { api } = useServices();
  const format = useFormat();
  const recalls = useLoaded(
    useCallback(() => api.recalls(vehicle), [api, vehicle]),
  );
  return (
    <Screen onRefresh={recalls.reload}>
      <LoadedView loaded={recalls} isEmpty={() => false}>
        {answer => (
          <RecallAnswer answer={answer} car={format.modelAndYear(vehicle)} />
        )}
      </LoadedView>
      <VinCheck vin={vehicle.vin} />
    </Screen>
  );
};

export default withActiveCar(RecallsScreen);
