import type { ReactElement } from 'react';
import type { NamedCopy } from '../../hooks/useCopies';
import { useShortlisted } from '../../hooks/useShortlisted';
import GoneCard from './GoneCard';
import ListingCard from './ListingCard';

export default function ShortlistCard({ copy }: { copy: NamedCopy }): ReactElement {
  const { id, listing, isGone } = copy;
  const [, remove] = useShortlisted(id, listing);
  return listing && !isGone ? (
    <ListingCard listing={listing} />
  ) : (
    <GoneCard needsNetwork listing={listing} onRemove={remove} />
  );
}
