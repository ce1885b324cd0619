import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CaptureReview from '../../components/camera/CaptureReview';
import NoCamera from '../../components/camera/NoCamera';
import Viewfinder from '../../components/camera/Viewfinder';
import DarkPage from '../../components/kit/DarkPage';
import { useAttachments } from '../../hooks/useAttachments';
import { useCamera } from '../../hooks/useCamera';
import { useGranted } from '../../hooks/useGranted';
import type { ScreenProps } from '../../navigation/routes';
import { purposeOf } from '../../services/attachments';

export default function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState(route.params.kind);
  const [isBroken, setBroken] = useState(false);
  const attachments = useAttachments(route.params.formId);
  const camera = useCamera(kind, attachments);
  const granted = useGranted('camera');
  const isPaper = purposeOf(kind) === 'paper';
  const kept = attachments.all.filter(attachment => attachment.kind === kind).length;

  if (granted === false || isBroken) {
    const pickInstead = (): unknown => attachments.addFromGallery(kind).then(navigation.goBack);
    const openSystemCamera = (): unknown =>
      attachments.add(kind, pickers => pickers.captureMedia(camera.mode)).then(navigation.goBack);
    return (
      <NoCamera isDenied={!granted} onPick={pickInstead} onOpenSystemCamera={openSystemCamera} />
    );
  }

  const keep = async (): Promise<void> => {
    await camera.keep();
    if (isPaper) navigation.goBack();
  };
  return (
    <DarkPage
      title={isPaper ? t(`files.kinds.${kind}`) : t(`camera.kept.${camera.mode}`, { kept })}
      onClose={navigation.goBack}>
      {camera.stage.name === 'reviewing' ? (
        <CaptureReview
          capture={camera.stage.capture}
          mode={camera.mode}
          busy={attachments.preparing}
          onKeep={keep}
          onRetake={camera.retake}
        />
      ) : (
        granted && (
          <Viewfinder
            camera={camera}
            onMode={isPaper ? undefined : setKind}
            onError={() => setBroken(true)}
          />
        )
      )}
    </DarkPage>
  );
}
