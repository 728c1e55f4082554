import { ROOT } from '../../../dev/service/hosts';

/** Gives a list that collects console errors, exceptions and outside requests. */
export function watchForFaults(page, origin) {
  const faults = [];

  const checkAddress = target => {
    const { host, protocol } = new URL(target.url());
    if (/^(http|ws)/.test(protocol) && host !== new URL(origin).host) {
      faults.push(`Request beyond the preview: ${target.url()}`);
    }
  };

  // Chromium itself logs each refusal by the service, such as a sleeping car's 408.
  const isRefusal = message =>
    message
      .text()
      .startsWith('Failed to load resource: the server responded') &&
    message.location().url.startsWith(`${origin}${ROOT}/`);

  page.context().on('request', checkAddress);
  page.on('websocket', checkAddress);
  page.on('pageerror', error => faults.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !isRefusal(message)) {
      faults.push(`${message.text()} (${message.location().url})`);
    }
  });
  return faults;
}
