import { useEffect, useState } from 'react';
import Sheet from './Sheet';

interface Props {
  url: string;
  /** Takes the address that a sign-in ends on. Without it, the sheet shows that address. */
  onCallback?(url: string): void;
  onClose(): void;
}

/** The system browser. It loads the stand-in's pages, and only names any other. */
const BrowserSheet = ({ url, onCallback, onClose }: Props) => {
  const [address, setAddress] = useState(url);

  useEffect(() => {
    const listen = ({ origin, data }: MessageEvent) => {
      if (origin === location.origin && data?.callback) {
        (onCallback ?? setAddress)(data.callback);
      }
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onCallback]);

  return (
    <Sheet
      title="Browser"
      cancelLabel={onCallback ? 'Cancel' : 'Done'}
      onCancel={onClose}
    >
      {address.startsWith(`${location.origin}/`) ? (
        <iframe title="Web page" src={address} />
      ) : (
        <>
          <p>A phone would open this address. The preview only shows it.</p>
          <output aria-label="Address">{address}</output>
          <button
            className="primary"
            onClick={() => navigator.clipboard.writeText(address).then(onClose)}
          >
            Copy address
          </button>
        </>
      )}
    </Sheet>
  );
};

export default BrowserSheet;
