import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordPaperChoice } from '../../i18n/wordPaperChoice';
import { wordProblem } from '../../i18n/wordRefusal';
import type { Gaps, Step } from '../../services/listingGaps';
import MenuRow from '../kit/MenuRow';
import Slab from '../kit/Slab';

interface Props {
  gaps: Gaps;
  onMend: (step: Step) => void;
}

export default function GapList({ gaps, onMend }: Props): ReactElement {
  const { t } = useTranslation();
  const row = (label: string, note: string, step: Step = 'files'): ReactElement => (
    <MenuRow
      key={label}
      icon="create-outline"
      tone="caution"
      label={label}
      note={note}
      onPress={() => onMend(step)}
    />
  );
  return (
    <Slab title={t('editor.stillNeeded')}>
      {gaps.fields.map(({ field, problem, step }) =>
        row(t(`listing.fields.${field}`), wordProblem(t, problem), step),
      )}
      {gaps.lacksPhoto && row(t('editor.photos'), t('problems.photoCount'))}
      {gaps.papers.map(kinds => row(wordPaperChoice(t, kinds), t('files.photoOrPdf')))}
      {gaps.isUploading && row(t('editor.uploads'), t('files.unfinished'))}
    </Slab>
  );
}
