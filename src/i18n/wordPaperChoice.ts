import type { TFunction } from 'i18next';
import type { PaperKind } from '../../domain/listing/submission';

/** "Sale deed or Tax receipt" */
export const wordPaperChoice = (t: TFunction, kinds: readonly PaperKind[]): string =>
  kinds
    .map<string>(kind => t(`files.kinds.${kind}`))
    .reduce((first, second) => t('files.either', { first, second }));
