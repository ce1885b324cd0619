import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { filtersKey, type SearchFilters } from '../../../domain/search/filters';
import { wordFilters } from '../../../domain/wording/filters';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { recentCleared } from '../../store/slices/searchSlice';
import ActionButton from '../kit/ActionButton';
import MenuRow from '../kit/MenuRow';
import Row from '../kit/Row';
import Words from '../kit/Words';

interface Props {
  onChoose: (filters: SearchFilters) => void;
}

export default function RecentSearches({ onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.search.recent);
  if (recent.length === 0) return null;
  return (
    <>
      <Row spread>
        <Words type="smallStrong" role="heading">
          {t('search.recent')}
        </Words>
        <ActionButton
          look="link"
          label={t('common.clear')}
          onPress={() => dispatch(recentCleared())}
        />
      </Row>
      {recent.map(filters => (
        <MenuRow
          key={filtersKey(filters)}
          icon="time-outline"
          label={wordFilters(filters, lang)}
          end={null}
          onPress={() => onChoose(filters)}
        />
      ))}
    </>
  );
}
