import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingEditor } from '../../hooks/useListingEditor';
import { STEPS } from '../../services/listingGaps';
import type { Draft } from '../../store/slices/draftsSlice';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Page from '../kit/Page';
import Scroller from '../kit/Scroller';
import Words from '../kit/Words';
import FiguresStep from './FiguresStep';
import FilesStep from './FilesStep';
import PlaceStep from './PlaceStep';
import Preview from './Preview';
import StepBar from './StepBar';
import WordsStep from './WordsStep';

const STEP_FORMS = { place: PlaceStep, figures: FiguresStep, words: WordsStep, files: FilesStep };

export default function Stepper({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const editor = useListingEditor(draft);
  const { step, goTo } = editor;
  if (step === 'preview') return <Preview draft={draft} editor={editor} />;

  const StepForm = STEP_FORMS[step];
  const earlier = STEPS[STEPS.indexOf(step) - 1];
  const footer = (
    <ButtonRow>
      {earlier && (
        <ActionButton look="quiet" label={t('editor.previous')} onPress={() => goTo(earlier)} />
      )}
      <ActionButton
        fill
        label={t(step === 'files' ? 'editor.preview' : 'common.next')}
        onPress={editor.next}
      />
    </ButtonRow>
  );
  return (
    <Page title={t(draft.submitted ? 'editor.editTitle' : 'editor.newTitle')} footer={footer}>
      <Scroller key={step}>
        <StepBar step={step} onChoose={goTo} />
        <StepForm editor={editor} />
        <Words type="caption" color="muted" centered>
          {t(draft.stored && !draft.unsaved ? 'editor.savedOnline' : 'editor.savedOnPhone')}
        </Words>
      </Scroller>
    </Page>
  );
}
