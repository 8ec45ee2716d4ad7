import { createClips } from './clips';
import { createLanguageSettings } from './languages';
import { createLearnedWords } from './learnedWords';
import { createNotices } from './notices';
import { createPremium } from './premium';
import { createSettings } from './settings';
import { createSnippets } from './snippets';

/**
 * Everything that typing needs from storage, in plain JavaScript. It is usable at once, with defaults;
 * `ready` resolves when the stored values have arrived or failed to, and never rejects.
 */
export function createServices({
  database,
  keyValue,
  clock,
  locale,
  deviceLanguages,
  dictionaries,
  notices = createNotices(),
}) {
  const settings = createSettings({ keyValue, notices });
  const premium = createPremium({ keyValue, notices });
  const storage = { database, keyValue, clock, notices, settings, premium };

  const languages = createLanguageSettings(storage, { deviceLanguages });
  const clips = createClips(storage);
  const opened = database.ready.then(() => {
    const { problem } = database.state.getState();
    if (problem) notices.post(problem);
  });

  return {
    ready: Promise.all([opened, settings.ready, premium.ready, languages.ready]).then(() => {}),
    storageState: database.state,
    storage,
    notices,
    settings,
    premium,
    languages,
    clips,
    dictionaries,
    learnedWords: createLearnedWords(storage),
    snippets: createSnippets(storage, { clips, locale }),
  };
}
