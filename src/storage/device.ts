import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './documentStorage';

export const device: KeyValueStore = AsyncStorage;
