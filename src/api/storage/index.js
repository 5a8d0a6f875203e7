import { createStorage } from './createStorage';
import { openEngine } from './engine';
import { migrations } from './migrations';

export const storage = createStorage(openEngine('paint-mix'), migrations);
