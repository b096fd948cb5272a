import { addEventListener } from '@react-native-community/netinfo';
import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that got no answer until the next one that does. */
  isBackendReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isBackendReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.hasNetwork || !state.isBackendReachable;
}

export function setBackendReachable(isBackendReachable: boolean): void {
  useConnectionStore.setState({ isBackendReachable });
}

export function watchNetwork(): () => void {
  return addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ hasNetwork: isConnected !== false }),
  );
}
