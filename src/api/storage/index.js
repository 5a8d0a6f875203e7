import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './createStorage';
import { migrations } from './migrations';

// Not the library's default export, whose `setMany` is not atomic.
export const storage = createStorage(createAsyncStorage('paint-mix'), migrations);
