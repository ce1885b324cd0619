import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VIDEO_SEC } from '../../../domain/listing/submission';
import type { Millis } from '../../../domain/time';
import { useServices } from '../../contexts/ServicesContext';
import { useSecondsSince } from '../../hooks/useSeconds';
import { wordDuration } from '../../i18n/dates';
import Notice from '../kit/Notice';
import Pill from '../kit/Pill';

const WARN_FROM_SEC = MAX_VIDEO_SEC - 30;

export default function RecordingTimer({ startedAt }: { startedAt: Millis }): ReactElement {
  const { t } = useTranslation();
  const { vibrate } = useServices().device;
  const seconds = useSecondsSince(startedAt);
  const left = MAX_VIDEO_SEC - seconds;
  const isNearEnd = seconds >= WARN_FROM_SEC;

  useEffect(() => {
    if (isNearEnd) vibrate('warning');
  }, [isNearEnd, vibrate]);

  return (
    <>
      <Pill dot tone="bad" label={`${wordDuration(seconds)} / ${wordDuration(MAX_VIDEO_SEC)}`} />
      {isNearEnd && (
        <Notice
          tone="caution"
          text={left > 0 ? t('camera.finishSoon', { seconds: left }) : t('camera.pastLimit')}
        />
      )}
    </>
  );
}
