import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

/** A preference of the device rather than of the account, so sign-out keeps it. */
export const useAppearanceStore = create(
  persist<{ appearance: Appearance }>(() => ({ appearance: 'system' }), {
    name: 'rafters/appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
