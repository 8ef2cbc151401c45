import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../../data/storage';
import type { Language } from '../../domain/language';

/** These belong to the phone, not the user, so they outlive a sign-out. */
interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: 'system', theme: 'system' }), {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
