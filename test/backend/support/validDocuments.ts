import { serverTimestamp } from 'firebase/firestore';

export const FOLLOW = {
  kind: 'team',
  ref: 'nfl:8',
  label: 'Detroit Lions',
  sort: 1,
  createdAt: serverTimestamp(),
};

export const MESSAGE = {
  text: 'Welcome',
  theme: 'dark',
  active: true,
  schedule: null,
  sort: 1,
  updatedAt: serverTimestamp(),
};

export const ROTATION = { holdSeconds: 10, updatedAt: serverTimestamp() };

export const COMMAND = { id: 'a', type: 'pause', slideId: null, issuedAt: serverTimestamp() };
