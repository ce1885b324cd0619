import { useEffect } from 'react';
import { useCountViewMutation } from '../store/api/searchApi';

/** Tells the server that the listing was opened. The server decides whether it counts. */
export function useViewCount(listingId: string): void {
  const [countView] = useCountViewMutation({ selectFromResult: () => ({}) });
  useEffect(() => {
    void countView({ listingId });
  }, [countView, listingId]);
}
