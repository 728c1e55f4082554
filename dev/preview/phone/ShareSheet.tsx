import { strFromU8 } from 'fflate';
import { useRef } from 'react';
import type { SharedFile } from '../../device/memoryFiles';
import Sheet from './Sheet';

const EXCERPT_BYTES = 1500;

interface Props {
  file: SharedFile;
  onClose(shared: boolean): void;
}

function download({ name, mimeType, bytes }: SharedFile) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

const ShareSheet = ({ file, onClose }: Props) => {
  const page = useRef<HTMLIFrameElement>(null);
  const isPage = file.mimeType === 'text/html';
  const isText = !isPage && /^text\/|xml|json/.test(file.mimeType);
  const save = () => {
    download(file);
    onClose(true);
  };

  return (
    <Sheet title="Share" onCancel={() => onClose(false)}>
      <p>
        <strong>{file.name}</strong>
        <br />
        {Math.ceil(file.bytes.length / 1000).toLocaleString()} kB ·{' '}
        <span data-testid="mime-type">{file.mimeType}</span>
      </p>
      {isText && <pre>{strFromU8(file.bytes.subarray(0, EXCERPT_BYTES))}</pre>}
      {isPage && (
        <>
          <iframe
            title="Page to print"
            ref={page}
            sandbox="allow-same-origin allow-modals"
            srcDoc={strFromU8(file.bytes)}
          />
          <button onClick={() => page.current?.contentWindow?.print()}>
            Print to PDF
          </button>
        </>
      )}
      <button className="primary" onClick={save}>
        Save file
      </button>
    </Sheet>
  );
};

export default ShareSheet;
