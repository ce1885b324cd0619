import type { Visibility } from '../../domain/files';
import type { PushMessage } from '../../domain/push';
import type { Stop } from './keepWatching';

export interface Upload {
  uri: string;
  contentType: string;
  visibility: Visibility;
  /** Once this aborts, `put` rejects and the store keeps nothing. */
  signal: AbortSignal;
}

export interface MediaStore {
  /** Stores the file as the signed-in user's, and gives its path. Progress runs from 0 to 1. */
  put(file: Upload, onProgress: (fraction: number) => void): Promise<string>;
  /** Removes one of the user's files that has not been submitted. */
  remove(path: string): Promise<void>;
  /** Where a public file is served. Documents hold paths, so the address is free to change. */
  urlOf(path: string): string;
}

export interface PushService {
  /** Asks for permission if needed. Resolves to this device's token, or null if it is denied. */
  register(): Promise<string | null>;
  /** Invalidates the token, so that no push for this user reaches the phone's next one. Safe to repeat. */
  unregister(): Promise<void>;
  /**
   * Calls `listener` for a push that arrives while the app is open, and with `wasTapped` for a
   * system notification that was tapped, including the one that launched the app.
   */
  onMessage(listener: (message: PushMessage, wasTapped: boolean) => void): Stop;
}

export type PaymentOutcome =
  { status: 'paid'; receipt: string } | { status: 'cancelled' | 'pending' };

export interface Billing {
  /** The price of one title report, as the store formats it. */
  price(): Promise<string>;
  /** Shows the store's payment sheet. The receipt must carry `accountToken`. Rejects if payment fails. */
  buy(listingId: string, accountToken: string): Promise<PaymentOutcome>;
  /** The receipts of settled payments on which `finish` has not been called. */
  unfinished(): Promise<string[]>;
  /** Consumes the purchase, so that the product can be bought again. */
  finish(receipt: string): Promise<void>;
}

/** A vendor that was not handed in is absent, and its feature says that it is unavailable. */
export interface Vendors {
  mediaStore?: MediaStore;
  pushService?: PushService;
  billing?: Billing;
}
