import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { unless } from './failure';

/** Resolves to false, and changes nothing, if the document exists. */
export async function createOnce<Data>(
  ref: DocumentReference<Data>,
  data: NoInfer<Data>,
): Promise<boolean> {
  return (await unless(GrpcStatus.ALREADY_EXISTS, ref.create(data))) !== null;
}
