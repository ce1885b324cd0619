import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localitiesNear } from '../../../domain/search/nearby';
import { useFilters } from '../../hooks/useFilters';
import { useLocation } from '../../hooks/useLocation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { originChanged } from '../../store/slices/originSlice';
import Chip from '../kit/Chip';

export default function NearMeChip(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [, change] = useFilters();
  const { isDenied, locating, locate } = useLocation();
  const isOn = useAppSelector(state => !!state.origin);
  if (isDenied) return null;

  const toggle = async (): Promise<void> => {
    const origin = isOn ? null : await locate();
    if (!isOn && !origin) return;
    const localities = origin ? localitiesNear(origin) : [];
    if (origin && localities.length === 0) return toast.warning(t('search.outsideCity'));
    dispatch(originChanged(origin));
    change({ localities });
  };
  return (
    <Chip
      role="checkbox"
      ground="slab"
      icon="navigate"
      label={t('search.nearMe')}
      selected={isOn}
      disabled={locating}
      onPress={toggle}
    />
  );
}
