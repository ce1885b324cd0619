import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { coverOf, type Listing } from '../../../domain/listing/listing';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import Photo from '../kit/Photo';

interface Props {
  listing: Pick<Listing, 'media'>;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The small version of a listing's first photo. */
export default function Cover({ listing, ...photo }: Props): ReactElement {
  const urlOf = useMediaUrl();
  return <Photo uri={urlOf(coverOf(listing)?.thumbPath)} {...photo} />;
}
