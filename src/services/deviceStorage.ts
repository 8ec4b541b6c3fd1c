import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { PersistStorage } from 'zustand/middleware';

const storedValueSchema = z.object({ version: z.number(), state: z.unknown() });

/** Versioned JSON values in AsyncStorage. */
export const deviceStorage: PersistStorage<unknown> = {
  /** Returns null for a corrupt value. Rejects only when the storage itself fails. */
  async getItem(key) {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return null;
    try {
      return storedValueSchema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  },

  /** Never rejects: with a full disk the app keeps running on its in-memory state. */
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    } catch (error) {
      console.warn(`Failed to write storage key "${key}".`, error);
    }
  },

  removeItem: (key) => AsyncStorage.removeItem(key),
};
