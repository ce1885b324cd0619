import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toPdfDataUri } from '../../../domain/files';
import ActionButton from '../../components/kit/ActionButton';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useReportFileQuery } from '../../store/api/reportApi';

const FILE_NAME = 'Pakka-title-report.pdf';

export default function ReportPdfScreen({ route }: ScreenProps<'ReportPdf'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { PdfView, savePdf } = useServices().device;
  const query = useReportFileQuery(route.params.pdfPath);
  const title = t('reportWords.title');
  const file = query.data;

  if (!file) {
    return (
      <Page title={title}>
        <NotLoaded query={file === null ? { ...query, error: { code: 'notFound' } } : query} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      footer={
        <ActionButton
          icon="download-outline"
          label={t('report.savePdf')}
          onPress={() =>
            savePdf(FILE_NAME, file.base64).catch(() => toast.warning(t('report.saveFailed')))
          }
        />
      }>
      <PdfView
        uri={toPdfDataUri(file.base64)}
        label={title}
        onError={() => toast.warning(t('report.viewFailed'))}
      />
    </Page>
  );
}
