import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/router/App';

AppRegistry.registerComponent(name, () => App);
