import { STANDARD } from '../../skins/catalogue';
import { asCustom } from '../../skins/files/format';
import { MAX_NAME_LENGTH } from '../../skins/schema';

export const BLANK_SKIN = {
  ...asCustom(STANDARD),
  name: 'My skin',
  background: { type: 'gradient', value: '135,#ffb199,#b98cf2', localUri: null },
  opacity: 70,
  tapEffect: 'ripple',
};

/** 'Dusk', or 'Dusk 2' and so on when that is taken. */
export function unusedName(name, taken) {
  const stem = name.replace(/ \d{1,3}$/, '');
  let candidate = name;
  for (let number = 2; taken.includes(candidate); number++) {
    const suffix = ` ${number}`;
    // Cutting by units can leave half of an emoji.
    candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
  }
  return candidate;
}

export const skinFrom = (source, { id, now, takenNames }) => ({
  ...asCustom(source),
  id,
  name: unusedName(source.builtIn ? `My ${source.name}` : source.name, takenNames),
  createdAt: new Date(now).toISOString(),
});
