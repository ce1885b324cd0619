import type { Device } from './device';
import type { Firebase } from './firebase';
import type { Vendors } from './vendors';

/** Who runs this copy of Pakka, as the terms and the privacy notice name them. */
export interface Operator {
  name: string;
  email: string;
  address: string;
}

/** Everything that an entry point hands to `App`. */
export interface Services {
  firebase: Firebase;
  device: Device;
  vendors: Vendors;
  operator: Operator;
  /** Where Redux state is persisted. Never holds a token. */
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  /** Sends a caught error to crash reporting. Absent when crash reporting is off. */
  reportError?: (error: unknown) => void;
}
