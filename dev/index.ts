import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { getSoakServices } from './bench/soakServices';
import { Gallery } from './gallery/Gallery';
import { GALLERY_PATH } from './gallery/galleryApi';
import { createDevServices } from './standIns/devServices';
import { StandInPrompt } from './standIns/StandInPrompt';

if (Platform.OS === 'web' && window.location.pathname === GALLERY_PATH) {
  registerRootComponent(Gallery);
} else {
  registerApp({ ...createDevServices(), ...getSoakServices() }, createElement(StandInPrompt));
}
