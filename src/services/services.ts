import type { Backend } from './backend';
import type { AccountDatabase } from './database';

/** Everything outside the app. Each entry point builds one and passes it to `registerApp`. */
export interface Services {
  auth: { signOut: () => Promise<void> };
  backend: Backend;
  openDatabase: (uid: string) => AccountDatabase;
}
