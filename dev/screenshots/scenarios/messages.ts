import type { MessageTheme } from '@rafters/domain/account/messages';

import { createContent } from '../../seed/createContent';
import type { Scenario } from '../scenario';

function createScenario(name: string, text: string, theme: MessageTheme = 'dark'): Scenario {
  return {
    name: `message-${name}`,
    kind: 'messages',
    content: createContent({ messages: [{ text, theme }] }),
  };
}

const LONGEST_TEXT =
  'Trivia night starts at eight on Thursday. Teams of up to six are welcome, and the winners take home a bar tab and the trophy. Sign up with any bartender before seven, bring a pencil, and leave your phone in your pocket: the host is watching, and so is everyone else in the room!!';

export const messageScenarios: Scenario[] = [
  createScenario('one-word', 'Welcome'),
  createScenario('longest', LONGEST_TEXT, 'light'),
  createScenario('line-breaks', 'Happy hour\n4 to 7\nHalf-price wings', 'alert'),
  createScenario('emoji', 'Happy birthday, Dad! 🎂🎉'),
  createScenario('unbroken', 'W'.repeat(280)),
  {
    ...createScenario('all-badges', 'Back in ten minutes'),
    status: { isPaused: true, isDelayed: true, isOffline: true },
  },
];
