import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { FileViewProps } from '../../../src/services/device';

export default function PdfView({ uri, label, onError }: FileViewProps): ReactElement {
  const sheetRef = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!sheet) return;
    const drawing = new AbortController();
    import('./drawPdf')
      .then(({ drawPdf }) => drawPdf(uri, sheet, drawing.signal))
      .catch(() => {
        if (!drawing.signal.aborted) fail();
      });
    return () => drawing.abort();
  }, [uri]);

  return <div ref={sheetRef} className="pdf" role="document" aria-label={label} tabIndex={0} />;
}
