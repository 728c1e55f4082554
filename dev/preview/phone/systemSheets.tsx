import { strFromU8 } from 'fflate';
import type { Browser, Device } from '../../../src/types/device';
import { createAuthorize } from '../../device/authorize';
import { createMemoryFiles } from '../../device/memoryFiles';
import type { RemoteControl } from '../../service/remoteControl';
import BrowserSheet from './BrowserSheet';
import { pickFiles } from './pickFiles';
import { present } from './present';
import ShareSheet from './ShareSheet';

/**
 * The browser, share sheet and file picker. The steps of the Fleet set-up that
 * lie outside the app follow by themselves: a shared key file gets hosted, and
 * a pairing link approved.
 */
export function createSystemSheets(
  control: RemoteControl,
  randomBytes: Device['randomBytes'],
) {
  const opened: string[] = [];

  const showSignIn = (url: string) =>
    present<string | null>(close => (
      <BrowserSheet url={url} onCallback={close} onClose={() => close(null)} />
    ));

  const browser: Browser = {
    authorize: createAuthorize(showSignIn, randomBytes),
    async open(url) {
      opened.push(url);
      if (url.includes('/_ak/')) {
        await control.openPairingLink(url);
      }
      void present<void>(close => <BrowserSheet url={url} onClose={close} />);
    },
  };

  const files = createMemoryFiles({
    pick: pickFiles,
    async share(file) {
      const shared = await present<boolean>(close => (
        <ShareSheet file={file} onClose={close} />
      ));
      if (shared && file.name.endsWith('.pem')) {
        await control.hostKeyFile(strFromU8(file.bytes));
      }
      return shared;
    },
  });

  return { browser, files, opened };
}
