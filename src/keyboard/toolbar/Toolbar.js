import { memo, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { services } from '../../services';
import { useKeyboard, useKeyboardView, usePalette } from '../contexts';
import { CANDIDATES, PANELS } from '../panels/registry';
import { CandidateStrip } from './CandidateStrip';
import { ClipChip } from './ClipChip';
import { ForgetPrompt } from './ForgetPrompt';
import { ToolButton } from './ToolButton';
import { Tools } from './Tools';
import { WordStrip } from './WordStrip';

/** Something that the user called up in the strip's place. The next key, or the next field, puts it away. */
function useUntilNextKey() {
  const keyboard = useKeyboard();
  const [value, setValue] = useState(null);
  useEffect(() => {
    if (!value) return undefined;
    const stops = [
      keyboard.presses.subscribe(({ presses }) => presses.length > 0 && setValue(null)),
      keyboard.view.subscribe((view, before) => view.fieldId !== before.fieldId && setValue(null)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [keyboard, value]);
  return [value, setValue];
}

function Contents({ panel, onPanel, preview }) {
  const [calledUp, callUp] = useUntilNextKey();
  const suggesting = useKeyboardView((view) => view.suggestions.length > 0);
  const scrolling = useKeyboardView((view) => view.candidates === 'scrolling');
  const offersClip = useKeyboardView((view) => !preview && !view.typing && view.privacy.personal);
  const clip = useStore(services.clips.store, (state) => (offersClip ? state.latest : null));
  const putAway = () => callUp(null);
  const askToForget = (word) => callUp({ forget: word });

  function switchPanel(name) {
    putAway();
    onPanel(name);
  }

  const tools = <Tools panel={panel} onPanel={switchPanel} preview={preview} />;

  if (panel && panel !== CANDIDATES) {
    return (
      <>
        <ToolButton icon="arrow-back" label="Back to the keys" onPress={() => onPanel(null)} />
        {tools}
      </>
    );
  }
  if (calledUp?.forget) return <ForgetPrompt word={calledUp.forget} onDone={putAway} />;
  if (suggesting && scrolling) {
    const expanded = panel === CANDIDATES;
    return (
      <CandidateStrip
        expanded={expanded}
        onExpand={() => onPanel(expanded ? null : CANDIDATES)}
        onLongPress={askToForget}
      />
    );
  }
  if (!clip && !suggesting) return tools;
  if (calledUp?.tools) {
    return (
      <>
        <ToolButton icon="chevron-back" label="Hide tools" onPress={putAway} />
        {tools}
      </>
    );
  }
  return (
    <>
      <ToolButton icon="grid-outline" label="Show tools" onPress={() => callUp({ tools: true })} />
      {clip ? <ClipChip clip={clip} /> : <WordStrip onLongPress={askToForget} />}
      <ToolButton icon="happy-outline" label={PANELS.emoji.title} onPress={() => onPanel('emoji')} />
    </>
  );
}

export const Toolbar = memo(function Toolbar({ geometry: { headroom, toolbarHeight, keyArea }, ...props }) {
  const palette = usePalette();
  const fieldId = useKeyboardView((view) => view.fieldId);
  return (
    <View
      testID="toolbar"
      style={[styles.bar, { top: headroom, height: toolbarHeight, backgroundColor: palette.toolbar }]}
    >
      <View style={[styles.line, { left: keyArea.x, width: keyArea.width }]}>
        <ErrorBoundary
          fallback={null}
          resetKeys={[fieldId]}
          onError={() => services.notices.post('The toolbar stopped working. The keys still type.')}
        >
          <Contents {...props} />
        </ErrorBoundary>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 0, left: 0 },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
