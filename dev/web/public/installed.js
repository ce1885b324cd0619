/* global self, caches, Response */

// A phone has the app's code with it. This gives the preview the same, so that it can start offline.
const opening = caches.open('installed');

async function fetchAndKeep(request) {
  const response = await fetch(request);
  const mayKeep =
    response.status === 200 && !response.headers.get('Cache-Control')?.includes('no-store');
  if (mayKeep) await (await opening).put(request, response.clone());
  return response;
}

self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

// The page names what it loaded before this worker was in control.
self.addEventListener('message', ({ data: urls, source }) =>
  Promise.allSettled(urls.map(fetchAndKeep)).then(() => source.postMessage('kept')),
);

self.addEventListener('fetch', event => {
  const { request } = event;
  const isPartOfPage = ['document', 'iframe', 'script', 'style', 'font', 'image'].includes(
    request.destination,
  );
  if (!isPartOfPage || !request.url.startsWith(self.origin)) return;
  event.respondWith(
    fetchAndKeep(request).catch(
      async () => (await (await opening).match(request, { ignoreVary: true })) ?? Response.error(),
    ),
  );
});
