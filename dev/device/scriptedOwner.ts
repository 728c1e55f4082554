import { strFromU8 } from 'fflate';
import type { Browser, Device } from '../../src/types/device';
import type { InputFile } from '../../src/types/files';
import type { Http } from '../../src/types/transports';
import type { Login } from '../service/accounts';
import type { Control } from '../service/control';
import { createAuthorize } from './authorize';
import { createMemoryFiles, type SharedFile } from './memoryFiles';

/** The browser, share sheet and file picker, with an owner who does as `owner` says. */
export function createScriptedOwner(
  control: Control,
  http: Http,
  randomBytes: Device['randomBytes'],
) {
  const owner = {
    /** The button pressed on the sign-in page. Null is Cancel. */
    login: 'several' as Login | null,
    /** False closes the share sheet without sharing. */
    shares: true,
    shared: [] as SharedFile[],
    picks: [] as InputFile[],
    opened: [] as string[],
    /** Gives the address that the sign-in page ends on. */
    async signInAt(url: string) {
      const { signal } = new AbortController();
      const response = await http(url, { method: 'GET', headers: {}, signal });
      const page = await response.text();
      const button = `name="${owner.login ?? 'cancel'}"\\s+value="(.+?)"`;
      const callback = page.match(button)?.[1];
      if (!callback) {
        throw new Error(`The sign-in page did not open: ${page}`);
      }
      return callback.replaceAll('&amp;', '&');
    },
  };

  const browser: Browser = {
    authorize: createAuthorize(owner.signInAt, randomBytes),
    async open(url) {
      owner.opened.push(url);
      if (url.includes('/_ak/')) {
        control.openPairingLink(url);
      }
    },
  };

  const files = createMemoryFiles({
    async share(file) {
      if (owner.shares) {
        owner.shared.push(file);
        if (file.name.endsWith('.pem')) {
          control.hostKeyFile(strFromU8(file.bytes));
        }
      }
      return owner.shares;
    },
    pick: async ({ several }) => owner.picks.slice(0, several ? undefined : 1),
  });

  return { owner, browser, files };
}
