import 'expo';
import { AppRegistry } from 'react-native';
import { host } from './modules/keyboard-host';
import { boot } from './src/boot/boot';

boot(() => {
  const { KeyboardRoot } = require('./src/keyboard/KeyboardRoot');
  AppRegistry.registerComponent('Keyboard', () => KeyboardRoot);
  // Most starts are the keyboard's alone, so the companion is evaluated only when it opens.
  AppRegistry.registerComponent('main', () => require('./App').default);
  host.ready();
});
