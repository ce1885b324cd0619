import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toSearchFilters } from '../../../domain/advisor/requestFilters';
import type { AdvisorTurn } from '../../../domain/advisor/turn';
import { formatSuggestion } from '../../../domain/wording/advisorReplies';
import { theme } from '../../constants/theme';
import type { PendingTurn } from '../../hooks/useAdvisor';
import { useOnline } from '../../hooks/useOnline';
import Bubble from '../chat/Bubble';
import Chip from '../kit/Chip';
import Column from '../kit/Column';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import SaveSearchButton from '../search/SaveSearchButton';
import AdvisedListings from './AdvisedListings';

interface Props {
  turn: AdvisorTurn | PendingTurn;
  /** Whether the turn belongs to the last exchange, which alone can be corrected or followed up. */
  isLatest: boolean;
  onAcceptSuggestion: (label: string) => void;
  /** Corrects a user's turn, or flags a reply. */
  onOpenSheet: (turn: AdvisorTurn) => void;
}

export default function TurnRow({
  turn,
  isLatest,
  onAcceptSuggestion,
  onOpenSheet,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();

  if (turn.role !== 'assistant') {
    return (
      <Column gap="sm" style={styles.turn}>
        <Row gap="xs" style={styles.trailing}>
          {turn.role === 'user' && isLatest && (
            <RoundButton
              icon="pencil"
              color="muted"
              label={t('advisor.correct')}
              onPress={() => onOpenSheet(turn)}
            />
          )}
          <Bubble isOwn text={turn.text} />
        </Row>
        {turn.role === 'pending' && <Bubble isOwn={false} text={t('advisor.searching')} />}
      </Column>
    );
  }

  const suggestion = isLatest && turn.suggestion && formatSuggestion(turn.suggestion, turn.lang);
  return (
    <Column gap="sm" style={styles.turn}>
      <Row top gap="xs">
        <Bubble isOwn={false} text={turn.text} />
        <RoundButton
          icon="flag-outline"
          color="muted"
          label={t('advisor.flag')}
          onPress={() => onOpenSheet(turn)}
        />
      </Row>
      {turn.listingIds.length > 0 && <AdvisedListings key={turn.id} turn={turn} />}
      <Row wrap>
        {!!suggestion && (
          <Chip
            icon="sparkles"
            ground="mint"
            label={suggestion}
            disabled={!isOnline}
            onPress={() => onAcceptSuggestion(suggestion)}
          />
        )}
        {isLatest && (turn.kind === 'matches' || turn.kind === 'noMatch') && (
          <SaveSearchButton filters={toSearchFilters(turn.state.request)} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  turn: { paddingVertical: theme.space.xs },
  trailing: { justifyContent: 'flex-end' },
});
