import type { Auth } from './auth';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { AccountDatabase, Unsubscribe } from './database';
import type { Identity } from './identity';
import type { Push } from './push';
import type { KeyValueStorage } from './secureStorage';

/** Everything outside the app. Each entry point builds one and passes it to `registerApp`. */
export interface Services {
  auth: Auth;
  backend: Backend;
  openDatabase: (uid: string) => AccountDatabase;
  identity: Identity;
  billing: Billing;
  push: Push;
  /** Keeps `hasNetwork` of the connection store current. */
  watchNetwork: () => Unsubscribe;
  /** Holds what must outlast the device cache, which tvOS can purge. */
  storage: KeyValueStorage;
}
