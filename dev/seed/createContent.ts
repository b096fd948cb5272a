import type { AccountContent, Profile } from '@rafters/domain/account/accountContent';
import { type Follow, followSchema } from '@rafters/domain/account/follows';
import type { Message } from '@rafters/domain/account/messages';
import {
  DEFAULT_ROTATION_SETTINGS,
  type RotationSettings,
} from '@rafters/domain/account/rotationSettings';
import { EASTERN_TIME_ZONE } from '@rafters/domain/time/zonedTime';

export interface ContentOptions {
  /** Follow ids such as `team:nfl:8`, each with an optional label after "=": `team:nfl:8=Lions`. */
  follows?: string[];
  messages?: (Partial<Message> & { text: string })[];
  rotation?: Partial<RotationSettings>;
  profile?: Partial<Profile>;
}

function parseFollow(specification: string, sort: number): Follow {
  const [id = '', label] = specification.split('=');
  const [kind, ...refParts] = id.split(':');
  const ref = refParts.join(':');
  return followSchema.parse({ id, kind, ref, label: label ?? ref, sort });
}

export function createContent({
  follows = [],
  messages = [],
  rotation,
  profile,
}: ContentOptions = {}): AccountContent {
  return {
    profile: { timeZone: EASTERN_TIME_ZONE, clock24h: false, ...profile },
    rotation: { ...DEFAULT_ROTATION_SETTINGS, ...rotation },
    follows: follows.map(parseFollow),
    messages: messages.map((message, index) => ({
      id: `message-${index}`,
      theme: 'dark',
      active: true,
      schedule: null,
      sort: index,
      ...message,
    })),
  };
}
