import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { PDF } from '../../domain/files';
import { fileUri, removeIfThere } from './paths';

export async function savePdf(fileName: string, base64: string): Promise<void> {
  // iOS names the saved file after its source.
  const path = `${CachesDirectoryPath}/${fileName}`;
  try {
    await writeFile(path, base64, 'base64');
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(path)],
      fileName,
      mimeType: PDF,
      copy: true,
    });
    if (saved.error) throw new Error(`saveDocuments failed: ${saved.error}`);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) throw error;
  } finally {
    await removeIfThere(path);
  }
}
