import { useEffect, useEffectEvent, useState } from 'react';
import type { PermissionName } from '../services/device';
import { usePermission } from './usePermission';

/** Asks for a permission as soon as it is needed. Undefined until the user has answered. */
export function useGranted(name: PermissionName, isNeeded = true): boolean | undefined {
  const { isDenied, request } = usePermission(name);
  const [wasAsked, setWasAsked] = useState(false);
  const ask = useEffectEvent(() => request().then(() => setWasAsked(true)));
  useEffect(() => {
    if (isNeeded) void ask();
  }, [isNeeded]);
  return wasAsked ? !isDenied : undefined;
}
