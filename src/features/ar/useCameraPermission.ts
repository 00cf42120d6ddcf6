import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../services/ServicesContext';
import type { PermissionStatus } from '../../services/types';

/** `status` is null until it is first read, and is read again on return from the system settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const isActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    if (isActive) void camera.getPermission().then(setStatus);
  }, [camera, isActive]);
  return { status, requestPermission: () => void camera.requestPermission().then(setStatus) };
}
