import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { ROOT } from '../../../dev/stack/paths';

// A separate project, so that clearing it affects no other test and fires no trigger.
export const PROJECT_ID = `demo-pakka-rules-${process.env.JEST_WORKER_ID ?? 0}`;

export const RULES_SOURCE = readFileSync(join(ROOT, 'firestore.rules'), 'utf8');

/** Emits `denial` with the emulator's error message for each request that `isAllowed` sees denied. */
export const requestEvents = new EventEmitter();

/** Replaces the project's rules and returns its test environment. Rejects on a compile error. */
export const loadRules = rules =>
  initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
