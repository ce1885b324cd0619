import { PDF } from '../../../domain/files';
import type { PickedFile, Pickers } from '../../../src/services/device';

const asPicked = (file: File): PickedFile => ({
  uri: URL.createObjectURL(file),
  contentType: file.type,
  bytes: file.size,
  durationSec: null,
});

function chooseFiles(accept: string, limit: number): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: limit > 1, hidden: true });
  document.body.append(input);

  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve([...(input.files ?? [])].slice(0, limit).map(asPicked));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickers: Pickers = {
  photos: limit => chooseFiles('image/*', limit),
  pdf: () => chooseFiles(PDF, 1),
};
