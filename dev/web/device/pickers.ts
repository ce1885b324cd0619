import { PDF } from '../../../domain/files';
import type { PickedFile, Pickers } from '../../../src/services/device';
import { readFormat } from '../../standIns/readFormat';

export const asPicked = (file: Blob): PickedFile => ({
  uri: URL.createObjectURL(file),
  contentType: file.type.replace(/;.*/, ''),
  bytes: file.size,
  durationSec: null,
});

function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);

  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

const withLength = async (video: File): Promise<PickedFile> => ({
  ...asPicked(video),
  ...(await readFormat(new Uint8Array(await video.arrayBuffer()))),
});

export const pickers: Pickers = {
  photos: async limit => (await chooseFiles('image/*', limit > 1)).map(asPicked),
  video: async () => Promise.all((await chooseFiles('video/*')).map(withLength)),
  captureMedia: kind => (kind === 'video' ? pickers.video() : pickers.photos(1)),
  pdf: async () => (await chooseFiles(PDF)).map(asPicked),
};
