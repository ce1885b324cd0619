import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CLIP_SEC } from '../../domain/advisor/voiceClip';
import type { Language } from '../../domain/language';
import { Refusal } from '../../domain/refusal';
import { SECOND, type Millis } from '../../domain/time';
import { useServices } from '../contexts/ServicesContext';
import type { VoiceRecording } from '../services/device';
import { useTranscribeVoiceMutation } from '../store/api/advisorApi';
import { usePermission } from './usePermission';
import { useToast } from './useToast';

/** A shorter press is a tap, not speech. */
const MIN_CLIP_DURATION = SECOND / 2;

interface ActiveRecording {
  recording: VoiceRecording;
  startedAt: Millis;
}

export interface VoiceInput {
  /** Null unless the microphone is on. */
  startedAt: Millis | null;
  isTranscribing: boolean;
  /** The user tried to record and the permission is denied. */
  isDenied: boolean;
  startRecording: () => void;
  finishRecording: (action: 'send' | 'cancel') => Promise<void>;
}

export function useVoiceInput(
  lang: Language | null,
  onTranscript: (text: string) => void,
): VoiceInput {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  const permission = usePermission('microphone');
  const [transcribeVoice, { isLoading, reset }] = useTranscribeVoiceMutation();
  const [hasTried, setHasTried] = useState(false);
  const [startedAt, setStartedAt] = useState<Millis | null>(null);
  const session = useRef<Promise<ActiveRecording | null> | null>(null);

  const openMicrophone = async (): Promise<ActiveRecording | null> => {
    const isGranted = await permission.request();
    setHasTried(true);
    // The finger lifts to answer the permission dialog.
    if (!isGranted || !session.current) return null;
    const active = { recording: await device.startVoiceRecording(), startedAt: Date.now() };
    setStartedAt(active.startedAt);
    return active;
  };

  const reportMicrophoneFailure = (): null => {
    toast.failure(new Refusal('microphoneFailed'));
    return null;
  };

  const finishRecording = async (action: 'send' | 'cancel'): Promise<void> => {
    const starting = session.current;
    session.current = null;
    // Stopping before the start has resolved would leave the microphone on.
    const active = await starting;
    if (!active) return;
    setStartedAt(null);
    const isTooShort = Date.now() - active.startedAt < MIN_CLIP_DURATION;
    const clip = await active.recording
      .stop()
      .catch(() => (isTooShort ? null : reportMicrophoneFailure()));
    if (action === 'cancel') return;
    if (isTooShort) return toast.warning(t('advisor.holdHint'));
    if (!clip) return;

    const { data, error } = await transcribeVoice({ clip, lang });
    reset();
    if (data) onTranscript(data.text);
    else toast.failure(error);
  };

  const finishFromEffect = useEffectEvent(finishRecording);
  const isFocused = useIsFocused();
  useEffect(
    () => () => {
      void finishFromEffect('cancel');
    },
    [isFocused],
  );
  useEffect(() => {
    if (startedAt === null) return;
    const timer = setTimeout(() => finishFromEffect('send'), MAX_CLIP_SEC * SECOND);
    return () => clearTimeout(timer);
  }, [startedAt]);

  return {
    startedAt,
    isTranscribing: isLoading,
    isDenied: hasTried && permission.isDenied,
    startRecording() {
      session.current ??= openMicrophone().catch(reportMicrophoneFailure);
    },
    finishRecording,
  };
}
