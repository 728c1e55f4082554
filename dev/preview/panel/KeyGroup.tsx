import { FLEET_APP } from '../../service/accounts';
import type { RemoteControl } from '../../service/remoteControl';
import Action from './Action';
import Group from './Group';
import type { ServiceStatus } from './useServiceStatus';

interface Props {
  control: RemoteControl;
  vin: string;
  keys: ServiceStatus['keys'];
}

function describeKeys(status: Props['keys']) {
  if (!status) {
    return 'This car needs none';
  }
  if (status.waitingForCard) {
    return 'Waiting for the card';
  }
  return `Paired: ${status.keys.join(', ') || 'none'}`;
}

const KeyGroup = ({ control, vin, keys }: Props) => (
  <Group title="Key" status={describeKeys(keys)}>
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
      label="Deny the key"
      icon="ban"
      disabled={!keys?.waitingForCard}
      onPress={() => control.denyKey(vin)}
    />
    <Action
      label="Remove keys"
      icon="key"
      disabled={!keys?.keys.length}
      onPress={() => control.removeKeys(vin)}
    />
    {keys && (
      <p>
        Fleet API set-up takes the ID <strong>{FLEET_APP.clientId}</strong>, the
        secret <strong>{FLEET_APP.clientSecret}</strong> and any domain. Sharing
        the key file hosts it.
      </p>
    )}
  </Group>
);

export default KeyGroup;
