import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useEffectEvent } from 'react';
import type { Message } from '../../domain/messaging/message';
import { getCounterpart, getUnreadCount, type Thread } from '../../domain/messaging/thread';
import { buildMessagesQuery } from '../../domain/queries/messageQueries';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { newId } from '../services/documents';
import { useMarkThreadReadMutation } from '../store/api/messageApi';
import { messageQueued, messagesRemoved, type OutboxMessage } from '../store/slices/outboxSlice';
import { useHistory, type History } from './useHistory';
import { useIsVisible } from './useIsVisible';
import { useOnline } from './useOnline';
import { useAppDispatch, useAppSelector } from './useStore';

export interface ConversationMessage extends Pick<Message, 'id' | 'text' | 'sentAt'> {
  /** Null for the other party's messages. */
  status: OutboxMessage['status'] | 'read' | null;
  isFirstOfDay: boolean;
}

interface Conversation {
  history: History<Message>;
  /** Oldest first, ending with the outbox. */
  messages: ConversationMessage[];
  sendMessage: (text: string) => void;
}

function combineMessages(
  stored: Message[],
  unconfirmed: OutboxMessage[],
  userId: string,
): ConversationMessage[] {
  // Only the latest page is live, and reading a message implies reading the earlier ones.
  const readUpTo =
    stored.find(({ senderId, readAt }) => senderId === userId && readAt)?.sentAt ?? 0;
  const getStatus = ({ senderId, sentAt }: Message): ConversationMessage['status'] => {
    if (senderId !== userId) return null;
    return sentAt <= readUpTo ? 'read' : 'sent';
  };
  const messages = [
    ...stored.map(message => ({ ...message, status: getStatus(message) })).reverse(),
    ...unconfirmed.map(message => ({ ...message, sentAt: message.createdAt })),
  ];
  return messages.map((message, index) => ({
    ...message,
    isFirstOfDay: !isSameDay(message.sentAt, messages[index - 1]?.sentAt ?? 0),
  }));
}

export function useConversation(thread: Thread): Conversation {
  const dispatch = useAppDispatch();
  const { firebase } = useServices();
  const userId = useProfile().id;
  const threadId = thread.id;
  const history = useHistory<Message>(buildMessagesQuery(threadId));
  const stored = history.rows ?? [];
  const outbox = useAppSelector(state => state.outbox).filter(
    message => message.threadId === threadId,
  );
  const isStored = ({ id }: OutboxMessage): boolean => stored.some(message => message.id === id);

  const pruneOutbox = useEffectEvent((isLeaving: boolean) => {
    const delivered = outbox.filter(
      message => isStored(message) || (isLeaving && message.status === 'sent'),
    );
    if (delivered.length > 0) dispatch(messagesRemoved(delivered.map(({ id }) => id)));
  });
  useEffect(() => pruneOutbox(false), [history.rows]);
  useEffect(() => () => pruneOutbox(true), []);

  const [markThreadRead] = useMarkThreadReadMutation();
  const unreadCount = getUnreadCount(thread, userId);
  const isVisible = useIsVisible();
  const isOnline = useOnline();
  useEffect(() => {
    if (unreadCount > 0 && isVisible && isOnline) void markThreadRead({ threadId });
  }, [isOnline, isVisible, markThreadRead, threadId, unreadCount, thread.lastMessageAt]);

  return {
    history,
    messages: combineMessages(
      stored,
      outbox.filter(message => !isStored(message)),
      userId,
    ),
    sendMessage(text) {
      const recipientId = getCounterpart(thread, userId).id;
      dispatch(
        messageQueued({
          id: newId(firebase),
          threadId,
          senderId: userId,
          recipientId,
          text,
          createdAt: Date.now(),
        }),
      );
    },
  };
}
