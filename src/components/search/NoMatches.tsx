import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFilters, NO_FILTERS } from '../../../domain/search/filters';
import { useFilters } from '../../hooks/useFilters';
import ActionButton from '../kit/ActionButton';
import Signpost from '../kit/Signpost';

export default function NoMatches(): ReactElement {
  const { t } = useTranslation();
  const [filters, change] = useFilters();
  return (
    <Signpost icon="search" title={t('search.empty')}>
      {hasFilters(filters) && (
        <ActionButton
          look="dark"
          label={t('search.clearFilters')}
          onPress={() => change({ ...NO_FILTERS, mode: filters.mode })}
        />
      )}
    </Signpost>
  );
}
