import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../../src/device/pickers';
import { pickedFile, removeDisk, resetDisk } from './fakes/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(resetDisk);
afterAll(removeDisk);

const REFUSED = { facts: { code: 'fileRefused' } };

describe('the gallery', () => {
  const asset = name => ({ uri: `file:///${name}.jpg`, type: 'image/jpeg', fileSize: 9 });

  it.each([
    [190.4, 190.4],
    [0, null],
  ])('gives a video of %s s as %s', async (duration, durationSec) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...asset('tour'), duration }] });
    expect(await pickers.video()).toMatchObject([{ durationSec }]);
  });

  it('asks for photos in a form that any phone can read', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [asset('hall')] });
    expect(await pickers.photos(1)).toEqual([
      { uri: 'file:///hall.jpg', contentType: 'image/jpeg', bytes: 9, durationSec: null },
    ]);
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit: 1, assetRepresentationMode: 'compatible' }),
    );
  });

  it('gives nothing when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await pickers.photos(5)).toEqual([]);
  });

  it('rejects a failure, which the library resolves', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });
    await expect(pickers.photos(5)).rejects.toThrow('Activity error');
  });

  it('refuses a photo that could not be copied', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...asset('cloud'), fileSize: 0 }] });
    await expect(pickers.photos(5)).rejects.toMatchObject(REFUSED);
  });
});

describe('the document picker', () => {
  const inDrive = { uri: 'content://drive/7', size: null, hasRequestedType: true };

  it('gives a local copy with its real size', async () => {
    const copy = pickedFile('paper.pdf', 'application/pdf', '%PDF-1.7');
    pick.mockResolvedValue([inDrive]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: copy.uri }]);
    expect(await pickers.pdf()).toEqual([copy]);
  });

  it('gives nothing when cancelled, which the library rejects', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickers.pdf()).toEqual([]);
  });

  it('passes any other failure on', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(pickers.pdf()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('refuses a file of another type', async () => {
    pick.mockResolvedValue([{ ...inDrive, hasRequestedType: false }]);
    await expect(pickers.pdf()).rejects.toMatchObject(REFUSED);
  });

  it('rejects a failed copy, which the library resolves', async () => {
    pick.mockResolvedValue([inDrive]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(pickers.pdf()).rejects.toThrow('No space left');
  });
});
