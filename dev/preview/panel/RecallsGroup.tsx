import type { BrowserPhone, RecallAnswer } from '../phone/browserPhone';
import Action from './Action';
import Group from './Group';

const ANSWERS: [RecallAnswer | null, string][] = [
  [null, 'By car'],
  ['items', 'Some'],
  ['none', 'None'],
  ['notProvided', 'Not provided'],
];

const RecallsGroup = ({ phone }: { phone: BrowserPhone }) => (
  <Group title="Recalls" status="The next answer">
    <div className="choices">
      {ANSWERS.map(([recalls, label]) => (
        <Action
          key={label}
          label={label}
          pressed={recalls === phone.switches.recalls}
          onPress={() => phone.setSwitches({ recalls })}
        />
      ))}
    </div>
  </Group>
);

export default RecallsGroup;
