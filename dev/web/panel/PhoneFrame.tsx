import { useCallback, useState, type ReactElement } from 'react';
import { phoneLabel, type ScreenSize } from './phones';

const BEZEL = 11;

interface Props {
  phone: number;
  size: ScreenSize;
}

/** The app always lays out at `size`; only the picture shrinks to fit the window. */
export default function PhoneFrame({ phone, size }: Props): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const watchRoom = useCallback((stand: HTMLDivElement) => {
    const observer = new ResizeObserver(([entry]) => entry && setRoom(entry.contentRect));
    observer.observe(stand);
    return () => observer.disconnect();
  }, []);

  const width = size.width + 2 * BEZEL;
  const height = size.height + 2 * BEZEL;
  const scale = Math.min(1, room.width / width, room.height / height);

  return (
    <div ref={watchRoom} className="stand" style={{ maxWidth: width, maxHeight: height }}>
      <figure className="phone" style={{ padding: BEZEL, scale }}>
        <iframe title={phoneLabel(phone)} src={`app.html?phone=${phone}`} {...size} />
        <figcaption>{phoneLabel(phone)}</figcaption>
      </figure>
    </div>
  );
}
