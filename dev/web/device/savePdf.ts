import { toPdfDataUri } from '../../../domain/files';

export async function savePdf(fileName: string, base64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = toPdfDataUri(base64);
  link.download = fileName;
  link.click();
}
