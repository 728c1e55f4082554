import type { Control } from './control';
import { ROOT } from './hosts';

export type RemoteControl = {
  [Name in keyof Control]: (
    ...args: Parameters<Control[Name]>
  ) => Promise<ReturnType<Control[Name]>>;
};

/** The control of a service that runs in another process. */
export function remoteControl(origin: string, root = ROOT) {
  const action =
    (name: string) =>
    async (...args: unknown[]) => {
      const response = await fetch(`${origin}${root}/control/${name}`, {
        method: 'POST',
        body: JSON.stringify(args),
      });
      if (!response.ok) {
        throw new Error(`${name}: ${await response.text()}`);
      }
      return response.json();
    };
  return new Proxy({} as RemoteControl, {
    // With a `then`, it would pass for a promise.
    get: (_, name) =>
      typeof name === 'string' && name !== 'then' ? action(name) : undefined,
  });
}
