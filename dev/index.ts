import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { disconnectedBilling } from '@/services/billing';
import { unavailablePush } from '@/services/push';
import { watchNetwork } from '@/store/connectionStore';

import { Gallery } from './gallery/Gallery';
import { GALLERY_PATH } from './gallery/galleryApi';
import { createEmulatorServices } from './standIns/emulatorServices';
import { watchPreviewNetwork } from './standIns/previewNetwork';

if (Platform.OS === 'web' && window.location.pathname === GALLERY_PATH) {
  registerRootComponent(Gallery);
} else {
  registerApp({
    ...createEmulatorServices(),
    identity: { providers: [], requestToken: () => Promise.resolve(null) },
    billing: disconnectedBilling,
    push: unavailablePush,
    watchNetwork: Platform.OS === 'web' ? watchPreviewNetwork : watchNetwork,
  });
}
