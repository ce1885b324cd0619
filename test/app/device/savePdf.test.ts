import { saveDocuments } from '@react-native-documents/picker';
import { savePdf } from '../../../src/device/savePdf';
import { bytesAt, CachesDirectoryPath, readDir, removeDisk, resetDisk } from './fakes/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs'));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(resetDisk);
afterAll(removeDisk);

const saveSamplePdf = () => savePdf('report.pdf', Buffer.from('%PDF').toString('base64'));

it('hands the decoded bytes to the system dialog', async () => {
  let savedText;
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    savedText = String(bytesAt(sourceUris[0]));
    return [{ error: null }];
  });
  await saveSamplePdf();
  expect(savedText).toBe('%PDF');
});

it('leaves no copy after a cancel', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  await saveSamplePdf();
  expect(await readDir(CachesDirectoryPath)).toEqual([]);
});

it('rejects a write error, which the library resolves', async () => {
  saveDocuments.mockResolvedValue([{ error: 'disk full' }]);
  await expect(saveSamplePdf()).rejects.toThrow('disk full');
});
