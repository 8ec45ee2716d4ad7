import { Text } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { SliderRow } from '../../../components/SliderRow';
import { useTheme } from '../../../contexts/ThemeContext';
import { playKeyFeedback } from '../../../keyboard/keyFeedback';
import { services } from '../../../services';
import { SOUNDS } from '../../../services/feedback/soundNames';
import { FontSwatch, KeyShapeSwatch, PopupShapeSwatch } from '../../../skins/drawing/Swatches';
import { FONTS, KEY_SHAPES, KEY_STYLES, POPUP_SHAPES, TAP_EFFECTS } from '../../../skins/options';
import { SOUND_SAMPLE } from '../constants';
import { useStyles } from '../styles';
import { ColorPicker } from './ColorPicker';
import { Choices, Tiles } from './Tiles';

const SOUND_OPTIONS = SOUNDS.map((id) => ({ id, name: id[0].toUpperCase() + id.slice(1) }));

function Chips({ title, options, value, onSelect }) {
  const styles = useStyles();
  return (
    <Choices title={title} style={styles.chips}>
      {options.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === value} onPress={() => onSelect(id)} />
      ))}
    </Choices>
  );
}

/** For the fields that hold an index into their options. */
function Swatches({ field, Swatch, skin, change, ...props }) {
  const { colors } = useTheme();
  return (
    <Tiles
      selectedIndex={skin[field]}
      onSelect={(_, index) => change({ [field]: index })}
      draw={(_, index) => <Swatch index={index} color={colors.text} />}
      {...props}
    />
  );
}

export function KeysSection({ skin, change }) {
  const styles = useStyles();
  return (
    <>
      <Chips
        title="Key style"
        options={KEY_STYLES}
        value={skin.keyStyle}
        onSelect={(keyStyle) => change({ keyStyle })}
      />
      <Card style={styles.inset}>
        <SliderRow
          title="Key opacity"
          value={skin.opacity}
          min={0}
          max={100}
          format={(opacity) => `${opacity}%`}
          onValueChange={(opacity) => change({ opacity: Math.round(opacity) })}
        />
      </Card>
      <Swatches
        title="Key shape"
        field="keyShape"
        options={KEY_SHAPES}
        Swatch={KeyShapeSwatch}
        skin={skin}
        change={change}
      />
      <Swatches title="Font" field="font" options={FONTS} Swatch={FontSwatch} skin={skin} change={change} />
    </>
  );
}

export function ColorsSection({ skin, change }) {
  return (
    <ColorPicker
      names={['Key color', 'Accent color']}
      colors={[skin.keyColor, skin.accentColor]}
      onChange={([keyColor, accentColor]) => change({ keyColor, accentColor })}
    />
  );
}

export function EffectsSection({ skin, change }) {
  const styles = useStyles();
  const muted = useStore(services.settings.store, ({ sound }) => sound === 0);
  function trySound(sound) {
    change({ sound });
    playKeyFeedback({ sound }, SOUND_SAMPLE);
  }
  return (
    <>
      <Swatches
        title="Key popup"
        field="popupShape"
        options={POPUP_SHAPES}
        Swatch={PopupShapeSwatch}
        skin={skin}
        change={change}
      />
      <Chips
        title="Tap effect"
        options={TAP_EFFECTS}
        value={skin.tapEffect}
        onSelect={(tapEffect) => change({ tapEffect })}
      />
      <Chips title="Key sound" options={SOUND_OPTIONS} value={skin.sound} onSelect={trySound} />
      {muted && (
        <Text style={[styles.inset, styles.note]}>Key sounds are off. Turn them on in Settings.</Text>
      )}
    </>
  );
}
