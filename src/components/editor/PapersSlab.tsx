import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_KINDS } from '../../../domain/listing/submission';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { wordPaperChoice } from '../../i18n/wordPaperChoice';
import { purposeOf, roomFor } from '../../services/attachments';
import AddPaperRow from '../files/AddPaperRow';
import AttachmentRow from '../files/AttachmentRow';
import Field from '../form/Field';
import Slab from '../kit/Slab';

export default function PapersSlab({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { attachments, gaps, isMending } = editor;
  const papers = attachments.all.filter(({ kind }) => purposeOf(kind) === 'paper');
  return (
    <Slab title={t('listing.fields.papers')} note={t('editor.privateNote')}>
      {papers.map(paper => (
        <AttachmentRow key={paper.id} attachment={paper} />
      ))}
      {gaps.papers.map(kinds => (
        <Field key={kinds.join()} error={isMending ? t('problems.required') : undefined}>
          <AddPaperRow
            needed
            label={wordPaperChoice(t, kinds)}
            kinds={kinds}
            attachments={attachments}
          />
        </Field>
      ))}
      {roomFor('paper', papers) > 0 && (
        <AddPaperRow label={t('editor.addPaper')} kinds={PAPER_KINDS} attachments={attachments} />
      )}
    </Slab>
  );
}
