import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { Ports } from '../ports';
import { collectionsOf, type Collections } from './collections';
import { readSettings, type Settings } from './settings';

/** All that a service may reach. */
export interface Context {
  ports: Ports;
  db: Firestore;
  auth: Auth;
  collections: Collections;
  settings: Settings;
}

export interface ContextOptions {
  app?: App;
  settings?: Settings;
}

export function createContext(
  ports: Ports,
  { app = initializeApp(), settings = readSettings(process.env) }: ContextOptions = {},
): Context {
  const db = getFirestore(app);
  return { ports, db, auth: getAuth(app), collections: collectionsOf(db), settings };
}

export const timestampNow = ({ ports }: Context): Timestamp => Timestamp.fromMillis(ports.now());
