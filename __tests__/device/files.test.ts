import Share from 'react-native-share';
import { files } from '../../src/device/files';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-localize', () => ({ getCountry: () => 'DE' }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: async () => ({ filePath: '/documents/printed.pdf' }),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));

// Android's FileProvider has a root for the cache directory only.
test.each([
  ['CSV', () => files.create('samples.csv')],
  ['PDF', () => files.printPdf('report', '<html></html>')],
])('a %s file is shared from the cache directory', async (_, createFile) => {
  const file = await createFile();
  await file.share('application/octet-stream');
  const [{ url }] = Share.open.mock.lastCall;
  expect(url).toMatch(/^file:\/\/\/cache\//);
});
