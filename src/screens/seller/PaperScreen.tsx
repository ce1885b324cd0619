import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PDF } from '../../../domain/files';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import ZoomablePicture from '../../components/kit/ZoomablePicture';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { usePaperLinkQuery } from '../../store/api/accountApi';

export default function PaperScreen({ route }: ScreenProps<'Paper'>): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices().device;
  const { kind, storagePath, contentType } = route.params;
  const query = usePaperLinkQuery({ storagePath });
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const url = query.data?.url;
  const label = t(`files.kinds.${kind}`);
  const Viewer = contentType === PDF ? PdfView : ZoomablePicture;
  return (
    <Page title={label}>
      {url && url !== brokenUrl ? (
        <Viewer uri={url} label={label} onError={() => setBrokenUrl(url)} />
      ) : (
        <NotLoaded query={url ? { ...query, error: { code: 'mediaUnavailable' } } : query} />
      )}
    </Page>
  );
}
