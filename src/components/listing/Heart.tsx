import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Listing } from '../../../domain/listing/listing';
import { useOnline } from '../../hooks/useOnline';
import { useShortlisted } from '../../hooks/useShortlisted';
import RoundButton from '../kit/RoundButton';

interface Props {
  listing: Listing;
  style?: StyleProp<ViewStyle>;
}

export default function Heart({ listing, style }: Props): ReactElement {
  const { t } = useTranslation();
  const [isListed, toggle] = useShortlisted(listing.id, listing);
  return (
    <RoundButton
      icon={isListed ? 'heart' : 'heart-outline'}
      color={isListed ? 'red' : 'ink'}
      ground="frost"
      label={t(isListed ? 'shortlist.remove' : 'shortlist.add')}
      disabled={!useOnline()}
      onPress={toggle}
      style={style}
    />
  );
}
