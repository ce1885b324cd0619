import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { theme } from '../../constants/theme';
import type { VoiceInput } from '../../hooks/useVoiceInput';
import Icon from '../kit/Icon';

const CANCEL_DISTANCE = 90;

export default function MicButton({
  voice,
  disabled,
}: {
  voice: VoiceInput;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isRecording = voice.startedAt !== null;
  const gesture = usePanGesture({
    runOnJS: true,
    enabled: !disabled,
    onBegin: () => voice.startRecording(),
    onUpdate: ({ translationX }) => {
      if (translationX > CANCEL_DISTANCE) void voice.finishRecording('cancel');
    },
    onFinalize: () => voice.finishRecording('send'),
  });

  // A screen reader cannot hold, so its double tap starts and stops.
  const toggleRecording = (): void => {
    if (isRecording) void voice.finishRecording('send');
    else if (!disabled) voice.startRecording();
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('advisor.holdToTalk')}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleRecording}
        style={[styles.button, isRecording && styles.recording, disabled && styles.disabled]}>
        <Icon name="mic" color={isRecording ? 'onFill' : 'ink'} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.size.target,
    height: theme.size.target,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.tile,
  },
  recording: { backgroundColor: theme.colors.red },
  disabled: { opacity: theme.opacity.disabled },
});
