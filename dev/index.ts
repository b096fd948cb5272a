import { registerRootComponent } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { Gallery } from './gallery/Gallery';
import { GALLERY_PATH } from './gallery/galleryApi';
import { createDevServices } from './standIns/devServices';
import { StandInPromptHost } from './standIns/StandInPrompt';

if (Platform.OS === 'web' && window.location.pathname === GALLERY_PATH) {
  registerRootComponent(Gallery);
} else {
  AppRegistry.setWrapperComponentProvider(() => StandInPromptHost);
  registerApp(createDevServices());
}
