import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?raw';

// Served by address, the worker would be given Vite's client, which needs a window.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

/** About what a phone's screen has across. */
const PAGE_PIXELS = 1200;

/** Adds a canvas to `sheet` for each page. Aborting stops the work and empties the sheet. */
export async function drawPdf(url: string, sheet: HTMLElement, signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  const loading = getDocument({ url });
  signal.addEventListener('abort', () => {
    sheet.replaceChildren();
    void loading.destroy();
  });

  const pdf = await loading.promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const scale = PAGE_PIXELS / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    signal.throwIfAborted();
    sheet.append(canvas);
  }
}
