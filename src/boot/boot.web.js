import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { AppRegistry } from 'react-native';

const KEEPS_FOCUS = '#keyboard, button, [role=switch], [role=radio], [role=slider], [role=tab]';

// On a phone, tapping a key or a control leaves the cursor in its field.
function keepFocusInField(event) {
  if (event.target.closest(KEEPS_FOCUS)) event.preventDefault();
}

// A browser clicks whatever has replaced a held button by the time the finger lifts. A phone does not.
function dropStrayClick({ target }) {
  target.addEventListener(
    'touchend',
    (lift) => !target.isConnected && lift.cancelable && lift.preventDefault(),
    { once: true },
  );
}

// react-native-web ends any press at these two events, so a held key that moves the cursor would never repeat.
function keepKeysHeld() {
  document.body.addEventListener('select', (event) => event.stopPropagation());
  document.getElementById('keyboard').addEventListener('contextmenu', (event) => {
    event.preventDefault();
    event.stopPropagation();
  });
}

/** Does what Android does for the two roots. Skia must load before any module that imports it. */
export async function boot(registerRoots) {
  // Without Skia the keyboard falls back to plain keys, and says so.
  await Promise.allSettled([LoadSkiaWeb({ locateFile: (file) => `/${file}` })]);
  registerRoots();
  document.addEventListener('mousedown', keepFocusInField, true);
  document.addEventListener('touchstart', dropStrayClick, true);
  keepKeysHeld();
  AppRegistry.registerComponent('Dock', () => require('./BrowserDock').BrowserDock);
  AppRegistry.runApplication('Dock', { rootTag: document.getElementById('keyboard') });
  AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
}
