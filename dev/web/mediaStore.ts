import type { Auth } from 'firebase/auth';
import { Refusal } from '../../domain/refusal';
import type { MediaStore } from '../../src/services/vendors';
import { bearerOf, callMediaRoute, MEDIA_ROUTE, refusalFor } from '../mediaClient';

/** Keeps files behind the dev server, so every browser user sees them. */
export function createBrowserMediaStore(auth: Auth): MediaStore {
  const urlOf = (path: string) => `${window.location.origin}${MEDIA_ROUTE}/${path}`;

  return {
    urlOf,

    async put({ uri, contentType, visibility, signal }, onProgress) {
      const bytes = await (await fetch(uri)).blob();
      const bearer = await bearerOf(auth);
      signal.throwIfAborted();

      return new Promise((resolve, reject) => {
        // fetch reports no upload progress.
        const request = new XMLHttpRequest();
        const abort = () => request.abort();
        request.open('POST', `${MEDIA_ROUTE}?visibility=${visibility}`);
        request.setRequestHeader('Authorization', bearer);
        request.setRequestHeader('Content-Type', contentType);
        request.responseType = 'json';
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () =>
          request.status < 300
            ? resolve(request.response.path)
            : reject(refusalFor(request.status));
        request.onerror = () => reject(new Refusal('unreachable'));
        request.onabort = () => reject(signal.reason);
        request.onloadend = () => signal.removeEventListener('abort', abort);
        signal.addEventListener('abort', abort);
        request.send(bytes);
      });
    },

    async remove(path) {
      await callMediaRoute(auth, urlOf(path), { method: 'DELETE' });
    },
  };
}
