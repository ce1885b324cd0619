/** Resolves once the page could be reloaded with no network. */
export async function install(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/installed.js');
  const { active } = await serviceWorker.ready;
  await document.fonts.load('1em Ionicons');
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const { href, origin } = window.location;
  active?.postMessage([href, ...loaded.filter(url => url.startsWith(origin))]);
  await new Promise(resolve => (serviceWorker.onmessage = resolve));
}
