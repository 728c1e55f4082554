import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../src/hooks/useServices';
import { CARS } from '../../car/profiles';
import type { BrowserPhone } from '../phone/browserPhone';
import { useRedraw } from '../phone/useRedraw';
import Action from './Action';
import CarGroup from './CarGroup';
import ClockGroup from './ClockGroup';
import DataGroup from './DataGroup';
import Group from './Group';
import KeyGroup from './KeyGroup';
import PhoneGroup from './PhoneGroup';
import RecallsGroup from './RecallsGroup';
import { useServiceStatus } from './useServiceStatus';

interface Props {
  phone: BrowserPhone;
  onReset(): void;
}

/** The car that is open in the app, until another is chosen in the panel. */
function useChosenCar() {
  const activeVin = useStore(useServices().settings, state => state.activeVin);
  const active =
    Object.values(CARS).find(car => car.vin === activeVin) ?? CARS.s;
  const [choice, setChoice] = useState({ active, vin: active.vin });
  if (choice.active !== active) {
    setChoice({ active, vin: active.vin });
  }
  return [choice.vin, (vin: string) => setChoice({ active, vin })] as const;
}

const Panel = ({ phone, onReset }: Props) => {
  const { control } = phone;
  const redraw = useRedraw();
  const [vin, chooseCar] = useChosenCar();
  const status = useServiceStatus(control, vin);

  return (
    status && (
      <div className="groups" onClick={redraw}>
        <header className="wide">
          <h1>Record your first drive</h1>
          <ol>
            <li>
              Sign in on the phone with <strong>Several cars</strong>, and pick
              one.
            </li>
            <li>
              On the Recordings tab, press <strong>Start recording</strong>.
            </li>
            <li>
              Press <strong>Drive</strong> and <strong>60×</strong> below, then{' '}
              <strong>Park</strong> and the phone’s <strong>Stop</strong>.
            </li>
          </ol>
        </header>
        <CarGroup
          control={control}
          vin={vin}
          car={status.car}
          onChoose={chooseCar}
        />
        <ClockGroup clock={phone.clock} />
        <PhoneGroup phone={phone} />
        <Group
          title="Car service"
          status={status.streams > 0 ? 'Streaming' : 'No stream open'}
        >
          <Action
            label="Answer 429 for 30 s"
            icon="hourglass-half"
            onPress={() => control.rateLimit(30)}
          />
          <Action
            label="Drop the stream"
            icon="link-slash"
            disabled={status.streams === 0}
            onPress={() => control.dropStream()}
          />
        </Group>
        <KeyGroup control={control} vin={vin} keys={status.keys} />
        <RecallsGroup phone={phone} />
        <DataGroup onReset={onReset} />
      </div>
    )
  );
};

export default Panel;
