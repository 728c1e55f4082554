import { useState } from 'react';
import { useJob } from '../../../src/hooks/useJob';
import { useServices } from '../../../src/hooks/useServices';
import { loadDemoYear } from '../../demo/demoYear';
import Action from './Action';
import Group from './Group';

const DataGroup = ({ onReset }: { onReset(): void }) => {
  const services = useServices();
  const { run, progress } = useJob();
  const [outcome, setOutcome] = useState('Kept in this browser');
  const [asking, setAsking] = useState(false);

  const load = () =>
    run(job => loadDemoYear(services, job)).then(
      () => setOutcome('The demo year is loaded'),
      error => setOutcome(String(error)),
    );

  return asking ? (
    <Group title="Data" status="Empty the phone?">
      <Action label="Erase everything" icon="trash" onPress={onReset} />
      <Action label="Cancel" onPress={() => setAsking(false)} />
    </Group>
  ) : (
    <Group
      title="Data"
      status={
        progress === null ? outcome : `Loading, ${Math.round(progress * 100)} %`
      }
    >
      <Action
        label="Load a demo year"
        icon="calendar"
        disabled={progress !== null}
        onPress={load}
      />
      <Action
        label="Reset"
        icon="rotate-left"
        onPress={() => setAsking(true)}
      />
    </Group>
  );
};

export default DataGroup;
