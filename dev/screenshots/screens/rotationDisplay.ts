import type { ScreenShot } from '../screenShot';

export const rotationDisplayShots: ScreenShot[] = [
  {
    name: 'rotation-display-message',
    role: 'display',
    content: { messages: [{ text: 'Welcome to game night' }] },
    prepare: (page) => page.getByTestId(/^slide:/).waitFor(),
  },
];
