import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** Controls above a chat. Hidden while the keyboard is open, to leave room for the messages. */
export default function ChatHeader({ style, ...view }: ViewProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return <View style={[style, isKeyboardVisible && styles.hidden]} {...view} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
