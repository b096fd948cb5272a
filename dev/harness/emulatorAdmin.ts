import { getApps, initializeApp } from 'firebase-admin/app';

export const PROJECT_ID = 'demo-rafters';
/** Equal to the ports in firebase.dev.json and firebase.test.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function getEmulatorAddress(name: keyof typeof EMULATOR_PORTS): string {
  return `127.0.0.1:${EMULATOR_PORTS[name]}`;
}

/** Points this process's Admin SDK at the emulators. Idempotent. */
export function connectAdminToEmulators(): void {
  if (getApps().length > 0) return;
  process.env.FIRESTORE_EMULATOR_HOST = getEmulatorAddress('firestore');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = getEmulatorAddress('auth');
  process.env.METADATA_SERVER_DETECTION = 'none';
  initializeApp({ projectId: PROJECT_ID });
}
