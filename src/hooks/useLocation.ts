import { useState } from 'react';
import type { Point } from '../../domain/geo';
import { Refusal } from '../../domain/refusal';
import { useServices } from '../contexts/ServicesContext';
import { usePermission } from './usePermission';
import { useToast } from './useToast';

interface Location {
  isDenied: boolean;
  locating: boolean;
  /** Null if it is refused or cannot be found, which the user is told. */
  locate: () => Promise<Point | null>;
}

export function useLocation(): Location {
  const { places } = useServices().device;
  const toast = useToast();
  const { isDenied, request } = usePermission('location');
  const [locating, setLocating] = useState(false);
  return {
    isDenied,
    locating,
    async locate() {
      setLocating(true);
      const point = (await request()) ? await places.locate().catch(() => null) : null;
      setLocating(false);
      if (!point) toast.failure(new Refusal('noLocation'));
      return point;
    },
  };
}
