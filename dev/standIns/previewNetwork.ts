import { useConnectionStore } from '@/store/connectionStore';

const PROBE_INTERVAL_MS = 500;

function probeDevServer(): Promise<boolean> {
  return fetch('/status', { method: 'HEAD', cache: 'no-store' }).then(
    () => true,
    () => false,
  );
}

/**
 * On a computer without a network the browser reports "offline", although the emulators answer on
 * loopback. So the preview is offline only when its own server does not answer either.
 */
export function watchPreviewNetwork(): () => void {
  async function updateNetworkState(): Promise<void> {
    const hasNetwork = navigator.onLine || (await probeDevServer());
    if (hasNetwork !== useConnectionStore.getState().hasNetwork)
      useConnectionStore.setState({ hasNetwork });
  }
  const timer = setInterval(() => void updateNetworkState(), PROBE_INTERVAL_MS);
  return () => clearInterval(timer);
}
