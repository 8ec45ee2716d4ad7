import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { systemClock } from '../typing/clock';
import { createServices } from './createServices';
import { connect } from './database/connect';
import { createDatabase } from './database/createDatabase';
import { createAppDictionaries } from './dictionaries';
import { createNotices } from './notices';

const notices = createNotices();

/** The one instance. Keyboard and companion share a runtime, so a change in one shows in the other at once. */
export const services = createServices({
  database: createDatabase(() => connect('keyboard.db')),
  keyValue: AsyncStorage,
  clock: systemClock,
  locale: () => getLocales()[0].languageTag,
  deviceLanguages: getLocales().map((locale) => locale.languageTag),
  dictionaries: createAppDictionaries({ notices }),
  notices,
});
