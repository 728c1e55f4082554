import type { Files } from '../../../src/types/files';
import { inputFile } from '../../device/memoryFiles';

export const pickFiles: Files['pick'] = async ({ several }) => {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = several;
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async file =>
      inputFile(file.name, new Uint8Array(await file.arrayBuffer())),
    ),
  );
};
