import type { Profile } from '@rafters/domain/account/accountContent';
import type { Device, DisplayPreferences } from '@rafters/domain/account/devices';
import type { Entitlement } from '@rafters/domain/account/entitlement';
import type { Follow } from '@rafters/domain/account/follows';
import type { Message, MessageInput } from '@rafters/domain/account/messages';
import type { RotationSettings } from '@rafters/domain/account/rotationSettings';
import type { DisplayReport, Remote, RemoteAction } from '@rafters/domain/remote/remote';

export interface Observer<Value> {
  /** First called with the server's value, never with an empty result that only means "offline". */
  next: (value: Value) => void;
  /** The subscription retries by itself after an error. */
  error?: (error: Error) => void;
}

export type Unsubscribe = () => void;

export type DeviceChanges = Partial<DisplayPreferences & Pick<Device, 'name'>>;

/** One account's records. A null value means that the document does not exist. */
export interface AccountDatabase {
  watchProfile: (observer: Observer<Profile | null>) => Unsubscribe;
  watchRotation: (observer: Observer<RotationSettings>) => Unsubscribe;
  watchFollows: (observer: Observer<Follow[]>) => Unsubscribe;
  watchMessages: (observer: Observer<Message[]>) => Unsubscribe;
  watchEntitlement: (observer: Observer<Entitlement | null>) => Unsubscribe;
  watchDevices: (observer: Observer<Device[]>) => Unsubscribe;
  watchDevice: (deviceId: string, observer: Observer<Device | null>) => Unsubscribe;
  watchRemote: (deviceId: string, observer: Observer<Remote | null>) => Unsubscribe;
  watchReport: (deviceId: string, observer: Observer<DisplayReport | null>) => Unsubscribe;

  saveProfile: (profile: Profile) => Promise<void>;
  saveRotation: (changes: Partial<RotationSettings>) => Promise<void>;
  addFollow: (follow: Follow) => Promise<void>;
  deleteFollow: (followId: string) => Promise<void>;
  createMessageId: () => string;
  saveMessage: (message: MessageInput & Pick<Message, 'id' | 'sort'>) => Promise<void>;
  deleteMessage: (messageId: string) => Promise<void>;
  saveDevice: (deviceId: string, changes: DeviceChanges) => Promise<void>;
  setWatching: (deviceId: string, isWatching: boolean) => Promise<void>;
  sendCommand: (deviceId: string, action: RemoteAction) => Promise<void>;
}
