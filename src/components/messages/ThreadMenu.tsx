import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCounterpart, type Thread } from '../../../domain/messaging/thread';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../hooks/useToast';
import { useSetBlockMutation } from '../../store/api/messageApi';
import FlagSheet from '../flags/FlagSheet';
import ActionSheet from '../kit/ActionSheet';
import RoundButton from '../kit/RoundButton';

interface Props {
  thread: Thread;
  isBlocked: boolean;
}

export default function ThreadMenu({ thread, isBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const userId = useProfile().id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'flag' | null>(null);
  const [setBlock] = useSetBlockMutation();
  const { id: blockedId, name } = getCounterpart(thread, userId);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={name ?? t('messages.deletedUser')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'flag-outline',
              label: t('flags.report'),
              needsNetwork: true,
              staysOpen: true,
              onPress: () => setOpenSheet('flag'),
            },
            name !== null && {
              icon: 'ban-outline',
              label: t(isBlocked ? 'messages.unblock' : 'messages.block'),
              tone: isBlocked ? 'plain' : 'bad',
              needsNetwork: true,
              onPress: () =>
                toast.outcome(
                  setBlock({ userId, block: { blockedId, name }, isBlocked: !isBlocked }),
                ),
            },
          ]}
        />
      )}
      {openSheet === 'flag' && (
        <FlagSheet kind="thread" subjectId={thread.id} onClose={closeSheet} />
      )}
    </>
  );
}
