import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Fails each Firestore commit for which `shouldFail` returns true, until the returned function is
 * called. Single writes, batches and transactions all commit through this one method.
 */
export function injectCommitFailures(shouldFail) {
  const commit = WriteBatch.prototype._commit;
  let commitIndex = 0;
  WriteBatch.prototype._commit = function (...args) {
    return shouldFail(commitIndex++)
      ? Promise.reject(new Error('Injected commit failure'))
      : commit.apply(this, args);
  };
  return () => {
    WriteBatch.prototype._commit = commit;
    return commitIndex;
  };
}
