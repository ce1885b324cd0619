import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED } from '../../../domain/listing/comparison';
import type { Listing } from '../../../domain/listing/listing';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { comparisonJoined } from '../../store/slices/keptSlice';
import ActionButton from '../kit/ActionButton';

/** Opens the comparison, with this launch in it if there is room. */
export default function CompareButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const compared = useAppSelector(state => state.kept.compared);

  const compare = (): void => {
    navigation.navigate('Compare', undefined, { pop: true });
    if (compared.includes(listing.id)) return;
    if (compared.length < MAX_COMPARED) dispatch(comparisonJoined({ listing, at: Date.now() }));
    else toast.warning(t('compare.full'));
  };
  return (
    <ActionButton
      fill
      look="quiet"
      icon="git-compare-outline"
      label={t('compare.add')}
      onPress={compare}
    />
  );
}
