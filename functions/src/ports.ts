import type { Visibility } from '../../domain/files';
import type { PushMessage } from '../../domain/push';
import type { Millis } from '../../domain/time';
import type { SpeechRecognizer } from './speech/speechRecognizer';

export interface SmsService {
  /** `phone` is in E.164 form. Rejects if the message was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}

/** What the store itself knows of a file. None of it may come from the uploader's say-so. */
export interface StoredFile {
  uploaderId: string;
  visibility: Visibility;
  contentType: string;
  bytes: number;
  /** Null for anything but a video. */
  durationSec: number | null;
  sha256: string;
}

/** The server's half of the media store. A stored file never changes. */
export interface MediaStore {
  /** Null if there is no such file. */
  inspect(path: string): Promise<StoredFile | null>;
  /** From now on the uploader can no longer remove the file. Safe to repeat. */
  seal(path: string): Promise<void>;
  /** An address that opens a private file for `lifetime` milliseconds. */
  link(path: string, lifetime: number): Promise<string>;
  /** Succeeds if the file is already gone. */
  remove(path: string): Promise<void>;
  /** Removes every file of this user that was never sealed, which no document may know of. */
  removeUnsealed(uploaderId: string): Promise<void>;
}

export interface PushService {
  /** Resolves to `unregistered` if `token` will never work again, and rejects on other failures. */
  send(token: string, message: PushMessage): Promise<'sent' | 'unregistered'>;
}

export interface StorePayment {
  storeTxnId: string;
  /** The UUID that the app passed to the store. */
  accountToken: string;
  /** As the store formats it, with its currency. */
  price: string;
}

/** The server's half of the app stores' billing. Each method rejects if the store cannot be reached. */
export interface Billing {
  /** Null unless `receipt` is a genuine, settled and unrefunded payment for a title report. */
  verifyReceipt(receipt: string): Promise<StorePayment | null>;
  /** Safe to repeat. */
  refund(storeTxnId: string): Promise<'refunded' | 'customerMustAsk'>;
  /** Null unless the store sent this request. `refundedTxnId` is null for a notice of anything else. */
  verifyNotice(
    body: string,
    authorization: string | undefined,
  ): Promise<{ refundedTxnId: string | null } | null>;
}

/** What an entry point hands to `createBackend`. A feature whose vendor is absent says so. */
export interface Ports {
  now: () => Millis;
  sms?: SmsService;
  media?: MediaStore;
  push?: PushService;
  billing?: Billing;
  speech?: SpeechRecognizer;
}
