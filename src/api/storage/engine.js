import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Not the library's default export, whose `setMany` is not atomic.
export const openEngine = (name) => createAsyncStorage(name);
