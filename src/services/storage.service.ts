import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '@/types/services';

import { toWriteError } from './files/writeErrors';

export const storageService: StorageService = {
  readEntries: async (prefix) => {
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(
      keys.filter((key) => key.startsWith(prefix)),
    );
    return entries.filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    );
  },

  setItem: async (key, value) => {
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      throw toWriteError(error);
    }
  },

  removeItem: async (key) => {
    try {
      await AsyncStorage.removeItem(key);
    } catch (error) {
      throw toWriteError(error);
    }
  },
};
