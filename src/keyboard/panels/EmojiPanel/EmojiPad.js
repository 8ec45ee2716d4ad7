import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SIZE, SPACE } from '../../../constants/layout';
import { EMOJI_GROUPS } from '../../../pads/emoji';
import { recentEmoji } from '../../../services/recentEmoji';
import { useKeyboard, usePalette } from '../../contexts';
import { PanelKey } from '../../parts/PanelKey';
import { PanelTabs } from '../../parts/PanelTabs';
import { EmojiRuler, useEmojiFont } from './EmojiFont';
import { GlyphGrid, GlyphKey } from './GlyphGrid';
import { PersonalList } from './PersonalList';
import { useGroup } from './useGroup';

const RECENT = { id: 'recent', label: 'Recent', icon: 'time-outline' };
const TABS = [RECENT, ...EMOJI_GROUPS];
const FONT_SIZE = 26;
const NO_RECENTS = {
  icon: 'time-outline',
  title: 'No recent emoji',
  message: 'Those that you use show up here.',
};

/** Stops following the store at the first tap, so that nothing moves under a finger that taps twice. */
function RecentGrid({ onPress, ...props }) {
  const [frozen, setFrozen] = useState(null);
  const recents = useStore(recentEmoji.store, (state) => frozen ?? state);

  function pick(emoji) {
    setFrozen(recents);
    onPress(emoji);
  }

  return (
    <PersonalList name="your recent emoji" {...recents} empty={NO_RECENTS}>
      <GlyphGrid label={RECENT.label} glyphs={recents.items} onPress={pick} {...props} />
    </PersonalList>
  );
}

/** Lies over the tabs, where no finger covers it and there is room in landscape too. */
function ToneBar({ tones, onPick, onClose }) {
  const palette = usePalette();
  return (
    <View role="group" aria-label="Skin tones" style={[styles.tones, { backgroundColor: palette.key }]}>
      {tones.map((emoji) => (
        <GlyphKey key={emoji} glyph={emoji} fontSize={FONT_SIZE} style={styles.tone} onPress={onPick} />
      ))}
      <PanelKey flat icon="close" spoken="Close skin tones" style={styles.tone} onPress={onClose} />
    </View>
  );
}

export function EmojiPad({ width }) {
  const keyboard = useKeyboard();
  const font = useEmojiFont();
  const [group, setGroup] = useGroup(TABS, recentEmoji.store);
  const [tones, setTones] = useState(null);
  if (!font) return <EmojiRuler />;
  if (!group) return null;

  function insert(emoji) {
    keyboard.insert(emoji);
    recentEmoji.record(emoji, keyboard.view.getState().privacy);
    setTones(null);
  }

  function offerTones(emoji) {
    keyboard.feedback();
    setTones(font.tonesOf(emoji));
  }

  const grid = {
    width,
    fontSize: FONT_SIZE,
    onPress: insert,
    longPressFor: (emoji) => font.tonesOf(emoji) && (() => offerTones(emoji)),
  };

  return (
    <>
      <View>
        <View aria-hidden={Boolean(tones)} style={tones && styles.covered}>
          <PanelTabs tabs={TABS} value={group} onChange={setGroup} />
        </View>
        {tones && <ToneBar tones={tones} onPick={insert} onClose={() => setTones(null)} />}
      </View>
      {group === RECENT.id ? (
        <RecentGrid {...grid} />
      ) : (
        <GlyphGrid label={TABS.find(({ id }) => id === group).label} glyphs={font.inGroup(group)} {...grid} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0 },
  tones: {
    position: 'absolute',
    right: SPACE.xs,
    left: SPACE.xs,
    height: SIZE.target,
    flexDirection: 'row',
    borderRadius: RADIUS.md,
  },
  tone: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
