import { randomBytes, randomUUID } from 'node:crypto';
import { FILE_RULES } from '../../domain/files';

export function memorySms() {
  const sent = [];
  const textsTo = phone => sent.filter(sms => sms.phone === phone).map(sms => sms.text);
  return {
    send: async (phone, text) => {
      sent.push({ phone, text });
    },
    textsTo,
    codeFor: phone => textsTo(phone).at(-1).match(/\d{6}/)[0],
  };
}

export function memoryMedia() {
  const files = new Map();
  const sealed = new Set();
  return {
    inspect: async path => files.get(path) ?? null,
    seal: async path => {
      sealed.add(path);
    },
    link: async (path, lifetime) => `memory:${path}?for=${lifetime}`,
    remove: async path => {
      files.delete(path);
    },
    async removeUnsealed(uploaderId) {
      for (const [path, file] of files)
        if (file.uploaderId === uploaderId && !sealed.has(path)) files.delete(path);
    },

    has: path => files.has(path),
    isSealed: path => sealed.has(path),
    /** Stores a file that suits its purpose, apart from what `facts` says. */
    upload(user, purpose, facts = {}) {
      const { visibility, contentTypes } = FILE_RULES[purpose];
      const path = `${visibility}/${randomUUID()}`;
      files.set(path, {
        uploaderId: user.id,
        visibility,
        contentType: contentTypes[0],
        bytes: 1000,
        durationSec: purpose === 'video' ? 60 : null,
        sha256: randomBytes(32).toString('hex'),
        ...facts,
      });
      return path;
    },
  };
}

export function createMemoryPush() {
  const sent = [];
  return {
    async send(_token, message) {
      sent.push(message);
      return 'sent';
    },
    getMessages: user => sent.filter(({ userId }) => userId === user.id),
  };
}

export function createMemoryBilling() {
  const payments = new Map();
  const refundedIds = new Set();
  return {
    verifyReceipt: async receipt => payments.get(receipt) ?? null,
    async refund(storeTxnId) {
      refundedIds.add(storeTxnId);
      return 'refunded';
    },
    verifyNotice: async body => (payments.has(body) ? { refundedTxnId: body } : null),

    /** Returns the receipt, which is also the transaction id. */
    createPayment(accountToken) {
      const storeTxnId = randomUUID();
      payments.set(storeTxnId, { storeTxnId, accountToken, price: '₹999' });
      return storeTxnId;
    },
    isRefunded: storeTxnId => refundedIds.has(storeTxnId),
  };
}
