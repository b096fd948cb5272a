import type { Device } from '@rafters/domain/account/devices';
import { useEffect, useState } from 'react';

import { useConnectionStore } from '@/store/connectionStore';

import { useAccount } from './useAccount';

export interface DevicesQuery {
  /** The displays that are signed in, by name. Undefined until they have loaded. */
  devices: Device[] | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export function useDevices(): DevicesQuery {
  const { database } = useAccount();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const [devices, setDevices] = useState<Device[]>();
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();

  useEffect(
    () =>
      database.watchDevices({
        next: (allDevices) =>
          setDevices(
            allDevices
              .filter(({ revoked }) => !revoked)
              .sort((first, second) => first.name.localeCompare(second.name)),
          ),
        error: () => setFailedAttempt(attempt),
      }),
    [database, attempt],
  );
  return {
    devices,
    hasFailed: !devices && (!hasNetwork || failedAttempt === attempt),
    retry: () => setAttempt(attempt + 1),
  };
}
