import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { host } from '../../modules/keyboard-host';
import { isLight } from '../skins/contrast';
import { paletteFor } from '../skins/palette';
import { PaletteContext, useKeyboard, useKeyboardView } from './contexts';
import { SpokenKeys } from './keys/SpokenKeys';
import { acceptsTouch } from './keys/touchArea';
import { KEY_PAD_PROPS, useKeyTouches } from './keys/useKeyTouches';
import { OneHandedControls } from './OneHandedControls';
import { PanelFrame } from './panels/PanelFrame';
import { useOpenPanel } from './panels/useOpenPanel';
import { Toolbar } from './toolbar/Toolbar';

function Board({ Keys, skin, night, shown, preview, geometry }) {
  const keyboard = useKeyboard();
  const shift = useKeyboardView((view) => view.shift);
  const [panel, setPanel] = useOpenPanel(shown);
  const touchProps = useKeyTouches({
    keyboard,
    geometry,
    accepts: (x, y) => !panel && acceptsTouch(geometry, x, y),
  });
  const belowToolbar = { top: geometry.headroom + geometry.toolbarHeight };

  return (
    <View
      testID="keyboard"
      style={[styles.board, { height: geometry.height + geometry.headroom }]}
      {...touchProps}
    >
      <Keys
        skin={skin}
        night={night}
        geometry={geometry}
        shift={shift}
        presses={keyboard.presses}
        animate={shown}
        showKeys={!panel}
      >
        <Toolbar geometry={geometry} preview={preview} panel={panel} onPanel={setPanel} />
      </Keys>
      {panel ? (
        <View style={[styles.lower, belowToolbar]}>
          <PanelFrame name={panel} geometry={geometry} onPanel={setPanel} />
        </View>
      ) : (
        <View style={[styles.lower, belowToolbar]}>
          <View style={styles.keyPad} {...KEY_PAD_PROPS}>
            <SpokenKeys geometry={geometry} shift={shift} />
          </View>
          {geometry.oneHanded !== 'off' && <OneHandedControls geometry={geometry} />}
        </View>
      )}
    </View>
  );
}

/** The toolbar, keys and panels in one skin. `Keys` draws the skin, and its children between keys and popups. */
export function Surface({ skin, night, preview, ...props }) {
  const keyboard = useKeyboard();
  const geometry = useKeyboardView((view) => view.geometry);
  const palette = useMemo(() => paletteFor(skin, night), [skin, night]);

  // The system's navigation buttons lie on the keyboard's ground.
  useEffect(() => {
    if (!preview) host.setLightBackground(isLight(palette.ground));
  }, [preview, palette]);

  return (
    <PaletteContext value={palette}>
      <View
        style={styles.board}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && keyboard.resize(layout.width)}
      >
        {geometry && <Board skin={skin} night={night} preview={preview} geometry={geometry} {...props} />}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  board: { pointerEvents: 'box-none' },
  lower: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  keyPad: { flex: 1, touchAction: 'none' },
});
