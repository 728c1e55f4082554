import fs from 'node:fs/promises';

/** What happens to the phone, outside the app. */
export const phoneDriver = page => ({
  now: () => page.evaluate(() => window.preview.phone.clock.now()),

  /** Moves time on for the phone and the cars. */
  advance: ms =>
    page.evaluate(by => window.preview.phone.clock.advance(by), ms),

  /** Time passes at this multiple of real time. At 0, only `advance` moves it. */
  setSpeed: speed =>
    page.evaluate(to => window.preview.phone.clock.setSpeed(to), speed),

  state: () =>
    page.evaluate(() => {
      const { state, opened, exportFiles } = window.preview.phone;
      const keychain = Object.fromEntries(state.keychain);
      return { ...state, keychain, opened, exportFiles: exportFiles() };
    }),

  setAirplaneMode: (on = true) =>
    page.evaluate(to => window.preview.phone.connected.set(to), !on),

  allowLocation: allowed =>
    page.evaluate(to => {
      window.preview.phone.state.locationAllowed = to;
    }, allowed),

  setBluetooth: state =>
    page.evaluate(to => window.preview.phone.bluetooth.setState(to), state),

  /** Takes any of `ridesAlong`, `dozes` and `recalls`. */
  setSwitches: switches =>
    page.evaluate(to => window.preview.phone.setSwitches(to), switches),

  /** Shows the lock screen. */
  background: () =>
    page.evaluate(() => window.preview.phone.foreground.set(false)),

  foreground: () =>
    page.getByRole('button', { name: 'Back to the app' }).click(),

  /** Waits for the share sheet, and saves its file. */
  async saveSharedFile() {
    const sheet = page.getByRole('dialog', { name: 'Share', exact: true });
    const mimeType = await sheet.getByTestId('mime-type').textContent();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      sheet.getByRole('button', { name: 'Save file' }).click(),
    ]);
    const buffer = await fs.readFile(await download.path());
    const name = download.suggestedFilename();
    return { name, mimeType, buffer, text: buffer.toString() };
  },

  /** Presses a button that opens the file picker, and picks paths or saved files. */
  async pickFiles(button, files) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(files);
  },
});
