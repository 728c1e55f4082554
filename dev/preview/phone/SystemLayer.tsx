import { useEffect, useState, useSyncExternalStore } from 'react';
import type { BrowserPhone } from './browserPhone';
import LockScreen from './LockScreen';
import type { ServiceLink } from './serviceLink';
import Sheet from './Sheet';

interface Props {
  phone: BrowserPhone;
  link: ServiceLink;
}

/** Covers the app while it is in the background, or its server is gone. */
const SystemLayer = ({ phone, link }: Props) => {
  const { watch, get } = phone.foreground;
  const foreground = useSyncExternalStore(watch, get);
  const [lost, setLost] = useState(false);
  useEffect(() => {
    void link.lost.then(() => setLost(true));
  }, [link]);

  if (lost) {
    return (
      <Sheet
        title="The preview has stopped"
        cancelLabel="Reload"
        onCancel={() => location.reload()}
      >
        <p>Its server has ended, or it was opened in another tab.</p>
      </Sheet>
    );
  }
  return foreground ? null : <LockScreen phone={phone} />;
};

export default SystemLayer;
