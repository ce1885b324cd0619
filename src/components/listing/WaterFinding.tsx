import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WaterScreening } from '../../../domain/water/screening';
import { formatIsoDate } from '../../../domain/wording/reportText';
import Column from '../kit/Column';
import Notice from '../kit/Notice';
import Words from '../kit/Words';
import WaterDrawing from './WaterDrawing';

const ZONE_TONES = {
  inside: 'caution',
  buffer: 'caution',
  near: 'info',
  'none-mapped': 'plain',
} as const;

export default function WaterFinding({ water }: { water: WaterScreening | null }): ReactElement {
  const { t } = useTranslation();
  if (!water) return <Notice tone="plain" icon="map-outline" text={t('water.notScreened')} />;

  const { zone, outlinePath, bufferM, distanceM, source, sourceDate } = water;
  const text = t(`water.zones.${zone}`, {
    name: water.name ?? t('water.unnamed'),
    distance: Math.round(distanceM ?? 0),
    buffer: bufferM ?? 0,
  });
  return (
    <Column gap="sm">
      <Notice tone={ZONE_TONES[zone]} icon="map-outline" text={text} />
      {outlinePath !== null && bufferM !== null && (
        <WaterDrawing outlinePath={outlinePath} bufferM={bufferM} distanceM={distanceM ?? 0} />
      )}
      <Words type="caption" color="muted">
        {bufferM !== null && `${t('water.legend', { buffer: bufferM })} `}
        {t('water.source', { source, date: formatIsoDate(sourceDate) })}
      </Words>
    </Column>
  );
}
