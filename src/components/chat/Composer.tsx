import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { countCodePoints } from '../../../domain/messaging/message';
import { groupDigits } from '../../../domain/money';
import { theme } from '../../constants/theme';
import { useComposerText } from '../../hooks/useComposerText';
import { useOnline } from '../../hooks/useOnline';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Words from '../kit/Words';

/** The counter appears when this share of `maxLength` is used. */
const COUNTER_THRESHOLD = 0.9;

interface Props {
  conversationId: string;
  label: string;
  /** In code points. Longer text is kept in the field, but cannot be sent. */
  maxLength: number;
  isBusy?: boolean;
  /** A control to the left of the field. */
  accessory?: ReactNode;
  onSend: (text: string) => void;
}

export default function Composer({
  conversationId,
  label,
  maxLength,
  isBusy,
  accessory,
  onSend,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [text, setText] = useComposerText(conversationId);
  const length = countCodePoints(text.trim());
  const isTooLong = length > maxLength;

  const sendText = (): void => {
    setText('');
    onSend(text.trim());
  };

  return (
    <View style={styles.composer}>
      {length > COUNTER_THRESHOLD * maxLength && (
        <Words type="caption" color={isTooLong ? 'red' : 'muted'} aria-live="polite" centered>
          {t(isTooLong ? 'messages.tooLong' : 'messages.length', {
            length: groupDigits(length),
            max: groupDigits(maxLength),
          })}
        </Words>
      )}
      <Row gap="xs" style={styles.controls}>
        {accessory}
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={theme.colors.muted}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <RoundButton
          icon="arrow-up"
          ground="green"
          color="onFill"
          label={t('messages.send')}
          disabled={length === 0 || isTooLong || !isOnline || isBusy}
          onPress={sendText}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    margin: theme.space.md,
    marginTop: theme.space.sm,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
    boxShadow: theme.shadow.raised,
  },
  controls: { minHeight: 56 },
  input: {
    flex: 1,
    minHeight: theme.size.target,
    maxHeight: 128,
    padding: theme.space.sm,
    color: theme.colors.ink,
    fontSize: theme.type.body.fontSize,
  },
});
