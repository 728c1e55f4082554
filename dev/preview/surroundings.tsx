import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services';
import Panel from './panel/Panel';
import StatusBar from './panel/StatusBar';
import type { BrowserPhone } from './phone/browserPhone';
import { present } from './phone/present';
import type { ServiceLink } from './phone/serviceLink';
import SystemLayer from './phone/SystemLayer';

/** Does nothing where the phone's page stands alone. */
function drawOnDesk(id: string, content: ReactNode) {
  const place = parent.document.getElementById(id);
  if (place) {
    createRoot(place).render(content);
  }
}

function followAppearance({ settings }: Services) {
  const apply = () => {
    const { appearance } = settings.getState();
    for (const { documentElement } of [document, parent.document]) {
      documentElement.style.colorScheme =
        appearance === 'system' ? '' : appearance;
    }
  };
  apply();
  settings.subscribe(apply);
}

/** Draws what is not the app: lock screen, status bar and panel. */
export function showSurroundings(
  phone: BrowserPhone,
  link: ServiceLink,
  services: Services,
) {
  followAppearance(services);
  void present(() => <SystemLayer phone={phone} link={link} />);
  drawOnDesk('status-bar', <StatusBar phone={phone} />);
  drawOnDesk(
    'panel',
    <ServicesContext value={services}>
      <Panel phone={phone} onReset={link.reset} />
    </ServicesContext>,
  );
}

/** The way on from a stored database that the app cannot open. */
export const offerReset = (link: ServiceLink) =>
  drawOnDesk(
    'panel',
    <button onClick={link.reset}>Erase the phone’s data</button>,
  );
