import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAPERS, PAPER_KINDS } from '../../../domain/listing/submission';
import { isOneOf } from '../../../domain/lists';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { wordPaperChoice } from '../../i18n/wordPaperChoice';
import AddPaperRow from '../files/AddPaperRow';
import AttachmentRow from '../files/AttachmentRow';
import Slab from '../kit/Slab';

export default function PapersSlab({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { all, add } = editor.attachments;
  const papers = all.filter(({ kind }) => isOneOf(PAPER_KINDS, kind));
  return (
    <Slab title={t('editor.papers')} note={t('editor.privateNote')}>
      {papers.map(paper => (
        <AttachmentRow key={paper.id} attachment={paper} />
      ))}
      {editor.missingPapers.map(kinds => (
        <AddPaperRow
          key={kinds.join()}
          needed
          label={wordPaperChoice(t, kinds)}
          kinds={kinds}
          onAdd={add}
        />
      ))}
      {papers.length < MAX_PAPERS && (
        <AddPaperRow label={t('editor.addPaper')} kinds={PAPER_KINDS} onAdd={add} />
      )}
    </Slab>
  );
}
