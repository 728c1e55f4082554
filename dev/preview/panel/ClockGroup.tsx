import dayjs from 'dayjs';
import { useState } from 'react';
import { MINUTE } from '../../../src/utils/clock';
import type { SharedClock } from '../phone/sharedClock';
import Action from './Action';
import Group from './Group';

const SPEEDS = [1, 10, 60];

const ClockGroup = ({ clock }: { clock: SharedClock }) => {
  const [chosen, setChosen] = useState(1);
  const choose = (speed: number) => {
    clock.setSpeed(speed);
    setChosen(speed);
  };
  const [isSkipping, setIsSkipping] = useState(false);
  const skipTenMinutes = async () => {
    setIsSkipping(true);
    await clock.advance(10 * MINUTE).finally(() => setIsSkipping(false));
  };

  return (
    <Group title="Clock" status={dayjs(clock.now()).format('ddd D MMM, HH:mm')}>
      <div className="choices">
        {SPEEDS.map(speed => (
          <Action
            key={speed}
            label={`${speed}×`}
            pressed={speed === chosen}
            onPress={() => choose(speed)}
          />
        ))}
      </div>
      <Action
        label={isSkipping ? 'Skipping…' : 'Skip 10 minutes'}
        icon="forward"
        disabled={isSkipping}
        onPress={skipTenMinutes}
      />
    </Group>
  );
};

export default ClockGroup;
