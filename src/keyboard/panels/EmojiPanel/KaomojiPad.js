import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SIZE, SPACE } from '../../../constants/layout';
import { MOODS, kaomojiOf } from '../../../pads/kaomoji';
import { guessEms, packRows } from '../../../pads/rows';
import { services } from '../../../services';
import { kaomojiFavorites } from '../../../services/kaomojiFavorites';
import { useKeyboard, useKeyboardView, usePalette } from '../../contexts';
import { KeyboardIcon } from '../../parts/KeyboardIcon';
import { KeyboardText } from '../../parts/KeyboardText';
import { PanelKey } from '../../parts/PanelKey';
import { PanelTabs } from '../../parts/PanelTabs';
import { PadList } from './PadList';
import { PersonalList } from './PersonalList';
import { useGroup } from './useGroup';

const FAVORITES = { id: 'favorites', label: 'Favorites', icon: 'heart-outline' };
const TABS = [FAVORITES, ...MOODS];
const FONT_SIZE = 15;
const GAP = SPACE.xs;
const NO_FAVORITES = {
  icon: 'heart-outline',
  title: 'No favorites yet',
  message: 'Hold a kaomoji to keep it here.',
};

const widthOf = (face) => Math.max(SIZE.target, guessEms(face) * FONT_SIZE + 2 * SPACE.sm) + GAP;

async function setFavorite(face, wanted) {
  const { ok, message } = await (wanted ? kaomojiFavorites.add(face) : kaomojiFavorites.remove(face));
  const done = wanted ? 'Added to favorites' : 'Removed from favorites';
  services.notices.post(ok ? done : message);
}

function FaceKey({ face }) {
  const keyboard = useKeyboard();
  const palette = usePalette();
  const personal = useKeyboardView((view) => view.privacy.personal);
  const favorite = useStore(
    kaomojiFavorites.store,
    ({ items }) => personal && Boolean(items?.includes(face)),
  );

  function toggleFavorite() {
    keyboard.feedback();
    setFavorite(face, !favorite);
  }

  return (
    <PanelKey
      spoken={face}
      accessibilityHint={favorite ? 'Hold to remove from favorites' : 'Hold to add to favorites'}
      style={styles.key}
      onPress={() => keyboard.insert(face)}
      onLongPress={personal ? toggleFavorite : undefined}
    >
      <KeyboardText
        tone="keyLabel"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.face}
      >
        {face}
      </KeyboardText>
      {favorite && <KeyboardIcon name="heart" size={10} color={palette.mutedLabel} style={styles.heart} />}
    </PanelKey>
  );
}

function FaceList({ label, faces, width }) {
  const rows = useMemo(() => packRows(faces, width, widthOf), [faces, width]);
  return (
    <PadList
      label={label}
      rows={rows}
      rowHeight={SIZE.target + GAP}
      rowStyle={styles.row}
      renderKey={(face) => <FaceKey key={face} face={face} />}
    />
  );
}

function MoodList({ mood, width }) {
  const faces = useMemo(() => kaomojiOf(mood), [mood]);
  return <FaceList label={mood} faces={faces} width={width} />;
}

export function KaomojiPad({ width }) {
  const favorites = useStore(kaomojiFavorites.store);
  const [group, setGroup] = useGroup(TABS, kaomojiFavorites.store);
  if (!group) return null;
  return (
    <>
      <PanelTabs tabs={TABS} value={group} onChange={setGroup} />
      {group === FAVORITES.id ? (
        <PersonalList name="your favorites" {...favorites} empty={NO_FAVORITES}>
          <FaceList label={FAVORITES.label} faces={favorites.items} width={width} />
        </PersonalList>
      ) : (
        <MoodList key={group} mood={group} width={width} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP, paddingBottom: GAP, paddingLeft: GAP, paddingRight: GAP / 2 },
  key: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs },
  // The line is taller than the type, since marks above and below some faces would be cut.
  face: { flexShrink: 1, fontSize: FONT_SIZE, lineHeight: 30, writingDirection: 'ltr' },
  heart: { position: 'absolute', top: 3, right: 4 },
});
