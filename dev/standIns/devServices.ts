import { Platform } from 'react-native';

import { type Billing, disconnectedBilling } from '@/services/billing';
import type { Services } from '@/services/services';
import { watchNetwork } from '@/store/connectionStore';

import { createEmulatorServices } from './emulatorServices';
import { createFakeBilling, STORE_OUTCOMES } from './fakeBilling';
import { fakeIdentity } from './fakeIdentity';
import { createFakePush } from './fakePush';
import { watchPreviewNetwork } from './previewNetwork';
import { promptForChoice } from './StandInPrompt';

declare global {
  /** For the JavaScript console. */
  var sendFakePush: (text: string) => void;
}

/** In the browser, `?store=none` is a production build's store and `?store=down` a failing one. */
function createBilling(): Billing {
  const billing = createFakeBilling(() => promptForChoice('Test store', STORE_OUTCOMES));
  const store = Platform.OS === 'web' && new URLSearchParams(window.location.search).get('store');
  if (store === 'none') return disconnectedBilling;
  if (store === 'down')
    return { ...billing, getPlan: () => Promise.reject(new Error('The fake store is down')) };
  return billing;
}

export function createDevServices(): Services {
  const push = createFakePush();
  globalThis.sendFakePush = push.send;
  return {
    ...createEmulatorServices(),
    identity: fakeIdentity,
    billing: createBilling(),
    push,
    watchNetwork: Platform.OS === 'web' ? watchPreviewNetwork : watchNetwork,
  };
}
