import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Fails each Firestore commit for which `getFault` returns a truthy value. With 'afterCommit' the
 * data is written first, as when a response is lost. Single writes, batches and transactions all
 * commit through this one method. The returned function ends this and returns the commit count.
 */
export function injectCommitFailures(getFault) {
  const commit = WriteBatch.prototype._commit;
  let commitCount = 0;
  WriteBatch.prototype._commit = async function (...args) {
    const fault = getFault(commitCount++);
    if (!fault) return commit.apply(this, args);
    if (fault === 'afterCommit') await commit.apply(this, args);
    // An empty commit releases a transaction's locks, as a real failure would.
    else await commit.apply(this._firestore.batch(), args);
    throw new Error('Injected commit failure');
  };
  return () => {
    WriteBatch.prototype._commit = commit;
    return commitCount;
  };
}
