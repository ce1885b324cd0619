import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Stepper from '../../components/editor/Stepper';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/routes';

export default function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { draft, query } = useDraft(route.params.listingId);
  if (draft) return <Stepper draft={draft} />;
  return (
    <Page title={t('editor.editTitle')}>
      <NotLoaded query={query} />
    </Page>
  );
}
