import { metresApart } from '../../car/landscape';
import { PLACES } from '../../car/places';
import { CARS } from '../../car/profiles';
import type { CarState } from '../../car/state';
import type { RemoteControl } from '../../service/remoteControl';
import Action from './Action';
import Group from './Group';

interface Props {
  control: RemoteControl;
  vin: string;
  car: CarState;
  onChoose(vin: string): void;
}

function activityOf({ presence, gear, speedKmh, chargingState }: CarState) {
  if (presence !== 'online') {
    return 'Asleep';
  }
  if (gear === 'D') {
    return `Driving at ${speedKmh.toFixed(0)} km/h`;
  }
  return chargingState === 'Charging' ? 'Charging' : 'Parked';
}

const CarGroup = ({ control, vin, car, onChoose }: Props) => {
  const kmAway = metresApart(car.point, PLACES.home.point) / 1000;
  const atGarage = kmAway < 0.1;
  const place = atGarage
    ? 'at the garage'
    : `${kmAway.toFixed(1)} km from the garage`;

  return (
    <Group
      wide
      title="Car"
      status={`${activityOf(car)} · ${car.soc.toFixed(0)} % · ${place}`}
    >
      <div className="choices">
        {Object.values(CARS).map(choice => (
          <Action
            key={choice.vin}
            label={choice.name}
            pressed={choice.vin === vin}
            onPress={() => onChoose(choice.vin)}
          />
        ))}
      </div>
      <Action
        label="Drive"
        icon="road"
        disabled={car.gear === 'D'}
        onPress={() => control.drive(vin)}
      />
      <Action
        label="Park"
        icon="square-parking"
        disabled={car.gear === 'P'}
        onPress={() => control.park(vin)}
      />
      <Action
        label="Sleep"
        icon="moon"
        disabled={car.presence !== 'online'}
        onPress={() => control.sleep(vin)}
      />
      <Action
        label={car.cable ? 'Unplug' : 'Plug in'}
        icon="plug"
        onPress={() =>
          car.cable ? control.unplug(vin) : control.plugIn(vin, 'AC')
        }
      />
      <Action
        label="Fast charge"
        icon="bolt"
        disabled={car.cable === 'DC'}
        onPress={() => control.plugIn(vin, 'DC')}
      />
      <Action
        label={atGarage ? 'Move 20 km away' : 'Move to the garage'}
        icon="warehouse"
        onPress={() => control.moveAway(vin, atGarage ? 20 : 0)}
      />
    </Group>
  );
};

export default CarGroup;
