import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../../domain/messaging/thread';
import type { Visit } from '../../../domain/messaging/visit';
import { formatVisitStatus } from '../../../domain/wording/alerts';
import { formatIndianTime } from '../../../domain/wording/indianTime';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { useUpdateVisitMutation } from '../../store/api/messageApi';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Row from '../kit/Row';
import VisitSheet from './VisitSheet';

interface Props {
  thread: Thread;
  /** Whether a visit can be proposed or accepted. One can always be cancelled. */
  canSchedule: boolean;
}

export default function VisitBar({ thread, canSchedule }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const toast = useToast();
  const userId = useProfile().id;
  const [updateVisit] = useUpdateVisitMutation();
  const [isProposing, setIsProposing] = useState(false);
  const threadId = thread.id;
  const visit = thread.visit && thread.visit.startsAt > Date.now() ? thread.visit : null;
  const isActive = !!visit && visit.status !== 'cancelled';

  const proposeButton = canSchedule && (
    <ActionButton
      needsNetwork
      look="link"
      icon={isActive ? undefined : 'calendar-outline'}
      label={t(isActive ? 'visit.suggestAnother' : 'visit.propose')}
      onPress={() => setIsProposing(true)}
    />
  );
  const renderButton = (action: 'accept' | 'cancel', { startsAt }: Visit): ReactElement => (
    <ActionButton
      needsNetwork
      look={action === 'accept' ? 'go' : 'link'}
      label={t(`visit.${action}`)}
      onPress={() => toast.outcome(updateVisit({ threadId, action, startsAt }))}
    />
  );

  return (
    <View style={styles.bar}>
      {visit ? (
        <Notice
          tone={visit.status === 'accepted' ? 'good' : 'info'}
          icon="calendar"
          text={`${formatVisitStatus(visit.status, lang)}: ${formatIndianTime(visit.startsAt, lang)}`}>
          <Row wrap gap="xs">
            {canSchedule &&
              visit.status === 'proposed' &&
              visit.proposerId !== userId &&
              renderButton('accept', visit)}
            {proposeButton}
            {isActive && renderButton('cancel', visit)}
          </Row>
        </Notice>
      ) : (
        proposeButton
      )}
      {isProposing && (
        <VisitSheet
          onPropose={startsAt => updateVisit({ threadId, action: 'propose', startsAt }).unwrap()}
          onClose={() => setIsProposing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: theme.space.md, paddingTop: theme.space.xs },
});
