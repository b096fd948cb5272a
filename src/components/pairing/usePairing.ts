import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useConnectionStore } from '@/store/connectionStore';
import {
  INITIAL_PAIRING_STATE,
  type Pairing,
  type PairingState,
  startPairing,
} from '@/store/pairing';
import { getDevicePlatform } from '@/utils/devicePlatform';

export function usePairing(): PairingState & Pick<Pairing, 'retry'> {
  const services = useServices();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const [state, setState] = useState(INITIAL_PAIRING_STATE);
  const pairingRef = useRef<Pairing>(null);

  useEffect(() => {
    const pairing = startPairing(services, getDevicePlatform(), setState);
    pairingRef.current = pairing;
    return pairing.stop;
  }, [services]);

  useEffect(() => {
    if (hasNetwork) pairingRef.current?.retry();
  }, [hasNetwork]);

  return {
    pairingCode: state.pairingCode,
    problem: hasNetwork ? state.problem : 'unreachable',
    retry: () => pairingRef.current?.retry(),
  };
}
