import { bboxClip } from '@turf/bbox-clip';
import CheapRuler from 'cheap-ruler';
import { offsetKm, type Point } from '../geo';
import { listRings, type WaterFeature } from './waterIndex';

/** Far enough out that the buffer of a clipped edge falls outside the drawing. */
const CLIP_RADIUS_M = 480;

export function createOutlinePath(feature: WaterFeature, pin: Point): string {
  const clipBox = new CheapRuler(pin.lat, 'meters').bufferPoint([pin.lng, pin.lat], CLIP_RADIUS_M);
  const formatPosition = ([lng, lat]: [number, number]): string => {
    const { east, north } = offsetKm(pin, { lat, lng });
    return `${Math.round(east * 1000)} ${Math.round(-north * 1000)}`;
  };
  return listRings(bboxClip(feature, clipBox) as WaterFeature)
    .map(ring => `M${ring.map(formatPosition).join('L')}Z`)
    .join('');
}
