import type { ReactElement } from 'react';
import type { FileViewProps } from '../../../src/services/device';

export default function VideoView({ uri, label, onError }: FileViewProps): ReactElement {
  return <video controls autoPlay playsInline aria-label={label} src={uri} onError={onError} />;
}
