import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../../constants/layout';
import { STAMP_LOOKS } from '../../../pads/stamps';
import { useKeyboard, useKeyboardView, usePanel } from '../../contexts';
import { PanelKey } from '../../parts/PanelKey';
import { KeyGrid } from './KeyGrid';
import { refuseImages, sendStamp } from './sendStamp';
import { FullSizeStamp, Stamp } from './Stamp';
import { useLineAction } from './useLineAction';

/** One key for each look. The line stays in the field after it is sent, so nothing typed is lost. */
export function StampKeys() {
  const keyboard = useKeyboard();
  const { close } = usePanel();
  const acceptsImages = useKeyboardView((view) => view.acceptsImages);
  const fieldId = useKeyboardView((view) => view.fieldId);
  const withLine = useLineAction();
  const [draft, setDraft] = useState(null);

  const layOut = (text, look) =>
    new Promise((resolve) => setDraft({ text, look, onReady: (view, size) => resolve({ view, size }) }));

  async function send(line, look) {
    const taken = await sendStamp(keyboard, { ...(await layOut(line.trim(), look)), fieldId });
    setDraft(null);
    if (taken) close();
  }

  return (
    <>
      <KeyGrid
        items={STAMP_LOOKS}
        renderKey={(look, size) => (
          <PanelKey
            flat
            key={look.name}
            spoken={`${look.name} stamp`}
            aria-busy={draft?.look === look}
            style={[styles.key, size, draft && draft.look !== look && styles.waiting]}
            onPress={() => (acceptsImages ? withLine((line) => send(line, look)) : refuseImages())}
          >
            <Stamp text={look.name} look={look} fontSize={16} style={styles.sample} />
          </PanelKey>
        )}
      />
      {draft && <FullSizeStamp {...draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  key: { height: 72, alignItems: 'stretch', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  sample: { flex: 1, borderRadius: RADIUS.sm },
  waiting: { opacity: 0.45 },
});
