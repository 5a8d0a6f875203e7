// Must come first: uuid needs the random source that this installs.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const newId = () => v4();
