import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PDF } from '../../domain/files';
import { MAX_VIDEO_SEC } from '../../domain/listing/submission';
import { Refusal } from '../../domain/refusal';
import type { PickedFile, Pickers } from '../services/device';
import { pathOf } from './paths';

/** Bounds the memory that decoding a photo takes later. */
const MAX_PICKED_EDGE = 3072;

function asPicked({ uri, type, fileSize, duration }: Asset): PickedFile {
  if (!uri || !type || !fileSize) throw new Refusal('fileRefused');
  // Android gives 0 for a length that it cannot read.
  return { uri, contentType: type, bytes: fileSize, durationSec: duration || null };
}

function readPickerResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedFile[] {
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.map(asPicked);
}

async function pickFromGallery(options: ImageLibraryOptions): Promise<PickedFile[]> {
  return readPickerResponse(
    await launchImageLibrary({ ...options, assetRepresentationMode: 'compatible' }),
  );
}

async function pdf(): Promise<PickedFile[]> {
  const [chosen] = await pick({ type: types.pdf }).catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  if (!chosen) return [];
  // Some Android providers let any file be chosen.
  if (!chosen.hasRequestedType) throw new Refusal('fileRefused');

  // Android gives a content:// address, whose bytes may be in the cloud and of unknown size.
  const [copy] = await keepLocalCopy({
    files: [{ uri: chosen.uri, fileName: 'paper.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const { size } = await stat(pathOf(copy.localUri));
  return [{ uri: copy.localUri, contentType: PDF, bytes: size, durationSec: null }];
}

export const pickers: Pickers = {
  photos: limit =>
    pickFromGallery({
      mediaType: 'photo',
      selectionLimit: limit,
      maxWidth: MAX_PICKED_EDGE,
      maxHeight: MAX_PICKED_EDGE,
      quality: 0.9,
    }),
  captureMedia: async mediaType =>
    readPickerResponse(
      await launchCamera({
        mediaType,
        maxWidth: MAX_PICKED_EDGE,
        maxHeight: MAX_PICKED_EDGE,
        durationLimit: MAX_VIDEO_SEC,
      }),
    ),
  video: () => pickFromGallery({ mediaType: 'video', selectionLimit: 1 }),
  pdf,
};
