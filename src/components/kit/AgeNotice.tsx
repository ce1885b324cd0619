import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Millis } from '../../../domain/time';
import type { Paged } from '../../hooks/loadable';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnline } from '../../hooks/useOnline';
import { wordAgo } from '../../i18n/dates';
import { wordRefusal } from '../../i18n/wordRefusal';
import ActionButton from './ActionButton';
import Notice from './Notice';

interface Props {
  query: Paged;
  /** When what is shown was read from the server. */
  at: Millis | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Says how old a screen's data is, whenever it could not be brought up to date. */
export default function AgeNotice({ query, at, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const online = useOnline();
  const hasFailed = !!query.error && !query.isFetchNextPageError;
  if (!at || (online && !hasFailed)) return null;
  const age = t('common.savedAgo', { when: wordAgo(at, lang) });
  return (
    <View style={style}>
      <Notice
        tone="caution"
        icon="time-outline"
        text={online ? `${age} ${wordRefusal(t, query.error)}` : age}>
        {online && (
          <ActionButton
            look="dark"
            label={t('common.retry')}
            busy={query.isFetching}
            onPress={query.refetch}
          />
        )}
      </Notice>
    </View>
  );
}
