const { version } = require('./package.json');

module.exports = {
  name: 'Coral Keyboard',
  slug: 'coral-keyboard',
  scheme: 'coralkeyboard',
  version,
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  primaryColor: '#e74c3c',
  icon: './assets/icons/icon.png',
  android: {
    package: 'app.coralkeyboard',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/foreground.png',
      backgroundImage: './assets/icons/background.png',
      monochromeImage: './assets/icons/monochrome.png',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    './modules/keyboard-host/plugin/withKeyboardHost',
    './modules/keyboard-host/plugin/withPlainLaunch',
    // Skia decodes video skins from Android 8 on.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
};
