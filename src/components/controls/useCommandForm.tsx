import { useState } from 'react';
import {
  missingParams,
  withoutSecrets,
  type Values,
} from '../../commands/params';
import type { Control } from '../../hooks/useCommand';
import type { Action } from '../common/Button';
import CommandForm from './CommandForm';

/** `start` sends what a control gives, once `form` has asked for whatever else is needed. */
export function useCommandForm(
  { command, values, send }: Control,
  removal?: Action,
) {
  const [given, setGiven] = useState<Values>();
  // What was filled in is offered again until the car has taken it.
  const [draft, setDraft] = useState<Values>();

  const start = (known: Values = {}) =>
    missingParams(command.params, known).length > 0
      ? setGiven(known)
      : send(known);

  async function submit(all: Values) {
    setGiven(undefined);
    setDraft(withoutSecrets(command.params, all));
    if (await send(all)) {
      setDraft(undefined);
    }
  }

  const form = given && (
    <CommandForm
      command={command}
      given={given}
      suggested={draft ?? values}
      removal={removal}
      onSubmit={submit}
      onDismiss={() => setGiven(undefined)}
    />
  );
  return { start, form };
}
