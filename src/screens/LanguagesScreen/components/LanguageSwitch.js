import { memo } from 'react';
import { SwitchRow } from '../../../components/SwitchRow';
import { LANGUAGES } from '../../../typing/languages';

// The left-to-right mark keeps Arabic and Hebrew names under the English one.
const underTitle = (name) => `\u200e${name}`;

export const LanguageSwitch = memo(function LanguageSwitch({ code, on, onSwitch }) {
  const { name, nativeName } = LANGUAGES[code];
  return (
    <SwitchRow
      title={name}
      detail={nativeName === name ? undefined : underTitle(nativeName)}
      value={on}
      onValueChange={(value) => onSwitch(code, value)}
    />
  );
});
