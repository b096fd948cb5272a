import { registerRootComponent } from 'expo';

import { Gallery } from './gallery/Gallery';

registerRootComponent(Gallery);
