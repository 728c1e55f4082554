import type { RemoteControl } from '../../service/remoteControl';
import Action from './Action';
import Group from './Group';
import type { ServiceStatus } from './useServiceStatus';

interface Props {
  control: RemoteControl;
  vin: string;
  keys: ServiceStatus['keys'];
}

function statusOf(keys: Props['keys']) {
  if (!keys) {
    return 'This car needs none';
  }
  return keys.waitingForCard ? 'Waiting for the card' : `${keys.keys} paired`;
}

const KeyGroup = ({ control, vin, keys }: Props) => (
  <Group title="Key" status={statusOf(keys)}>
    <Action
      label="Bluetooth in range"
      icon="tower-broadcast"
      pressed={keys?.nearby ?? false}
      disabled={!keys}
      onPress={() => control.setBluetoothRange(vin, !keys?.nearby)}
    />
    <Action
      label="Tap the key card"
      icon="credit-card"
      disabled={!keys?.waitingForCard}
      onPress={() => control.tapKeyCard(vin)}
    />
    <Action
      label="Remove keys"
      icon="key"
      disabled={!keys?.keys}
      onPress={() => control.removeKeys(vin)}
    />
  </Group>
);

export default KeyGroup;
