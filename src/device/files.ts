import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import Share from 'react-native-share';
import type { ExportFile, Files, InputFile } from '../types/files';

/** Android can share files only from the cache. */
const FOLDER = `${RNFS.CachesDirectoryPath}/files`;

/** In points. */
const PAPER = ['US', 'CA', 'MX'].includes(getCountry())
  ? { width: 612, height: 792 }
  : { width: 595, height: 842 };

/** The base URL of a printed page on Android. On iOS it is always the app bundle, which holds the fonts. */
const ANDROID_FONTS_URL = 'file:///android_asset/fonts/';

async function remove(path: string) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function freePath(name: string): Promise<string> {
  const path = `${FOLDER}/${name}`;
  await RNFS.mkdir(FOLDER);
  await remove(path);
  return path;
}

const exportFile = (path: string): ExportFile => ({
  async share(type) {
    const url = encodeURI(`file://${path}`);
    return (await Share.open({ url, type, failOnCancel: false })).success;
  },
  remove: () => remove(path),
});

let picked = 0;

/** A picked file may live in a cloud drive, so it is read from a copy. */
async function inputFile({
  uri,
  name,
}: DocumentPickerResponse): Promise<InputFile> {
  const fileName = `picked-${picked++}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = await freePath(fileName);
  await RNFS.moveFile(decodeURI(copy.localUri), path);
  const { size } = await RNFS.stat(path);
  return {
    name: name ?? fileName,
    size,
    // Android throws on a read that starts at the end.
    read: async (offset, length) =>
      toByteArray(
        offset < size ? await RNFS.read(path, length, offset, 'base64') : '',
      ),
    release: () => remove(path),
  };
}

export const files: Files = {
  async create(name) {
    const path = await freePath(name);
    await RNFS.writeFile(path, '');
    return {
      ...exportFile(path),
      append(piece) {
        // RNFS's own UTF-8 encoder is slow JavaScript, and throws on a lone surrogate.
        const bytes = typeof piece === 'string' ? strToU8(piece) : piece;
        return RNFS.appendFile(path, fromByteArray(bytes), 'base64');
      },
    };
  },
  async printPdf(name, html) {
    const printed = await generatePDF({
      html,
      baseURL: ANDROID_FONTS_URL,
      ...PAPER,
      padding: 36,
      bgColor: '#ffffff',
      shouldPrintBackgrounds: true,
    });
    const path = await freePath(`${name}.pdf`);
    await RNFS.moveFile(printed.filePath, path);
    return exportFile(path);
  },
  getFontUrl: fontName => `${fontName}.ttf`,
  async pick({ several }) {
    try {
      const chosen = await pick({ allowMultiSelection: several });
      return await Promise.all(chosen.map(inputFile));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
  clear: () => remove(FOLDER),
};
