import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { STEPS, useListingEditor } from '../../hooks/useListingEditor';
import type { Draft } from '../../store/slices/draftsSlice';
import ActionButton from '../kit/ActionButton';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Row from '../kit/Row';
import Scroller from '../kit/Scroller';
import VerificationNotice from '../seller/VerificationNotice';
import FiguresStep from './FiguresStep';
import FilesStep from './FilesStep';
import PlaceStep from './PlaceStep';
import StepBar from './StepBar';
import WordsStep from './WordsStep';

const STEP_FORMS = { place: PlaceStep, figures: FiguresStep, words: WordsStep, files: FilesStep };

export default function Stepper({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { sellerVerified } = useProfile();
  const editor = useListingEditor(draft);
  const { step, goTo } = editor;
  const StepForm = STEP_FORMS[step];
  const earlier = STEPS[STEPS.indexOf(step) - 1];
  const isLast = step === STEPS.at(-1);

  const footer = (
    <>
      <RefusalNotice error={editor.error} />
      <Row>
        {earlier && (
          <ActionButton look="quiet" label={t('editor.previous')} onPress={() => goTo(earlier)} />
        )}
        {isLast ? (
          <ActionButton
            fill
            needsNetwork
            label={t(draft.isEdit ? 'editor.save' : 'editor.submit')}
            busy={editor.sending}
            disabled={!sellerVerified}
            onPress={editor.submit}
          />
        ) : (
          <ActionButton fill label={t('common.next')} onPress={editor.next} />
        )}
      </Row>
    </>
  );

  return (
    <Page title={t(draft.isEdit ? 'editor.editTitle' : 'editor.newTitle')} footer={footer}>
      <Scroller key={step}>
        <StepBar step={step} onChoose={goTo} />
        {isLast && <VerificationNotice />}
        <StepForm editor={editor} />
      </Scroller>
    </Page>
  );
}
