import type { BrowserPhone } from '../phone/browserPhone';
import Action from './Action';
import Group from './Group';

const PhoneGroup = ({ phone }: { phone: BrowserPhone }) => {
  const { bluetooth, connected, foreground, state, switches } = phone;
  const createBluetoothToggle = (fault: 'off' | 'refused') => {
    const pressed = bluetooth.peekState() === fault;
    return {
      pressed,
      onPress: () => bluetooth.setState(pressed ? 'ready' : fault),
    };
  };
  return (
    <Group
      title="Phone"
      status={state.locationWatchers > 0 ? 'Using location' : undefined}
    >
      <Action
        label="Go offline"
        icon="plane"
        pressed={!connected.get()}
        onPress={() => connected.set(!connected.get())}
      />
      <Action
        label="Refuse location"
        icon="location-dot"
        pressed={!state.locationAllowed}
        onPress={() => (state.locationAllowed = !state.locationAllowed)}
      />
      <Action
        label="Bluetooth off"
        icon="tower-broadcast"
        {...createBluetoothToggle('off')}
      />
      <Action
        label="Refuse Bluetooth"
        icon="ban"
        {...createBluetoothToggle('refused')}
      />
      <Action
        label="Background"
        icon="lock"
        pressed={!foreground.get()}
        onPress={() => foreground.set(!foreground.get())}
      />
      <Action
        label="Freeze timers"
        icon="snowflake"
        pressed={switches.dozes}
        disabled={foreground.get()}
        onPress={() => phone.setSwitches({ dozes: !switches.dozes })}
      />
    </Group>
  );
};

export default PhoneGroup;
