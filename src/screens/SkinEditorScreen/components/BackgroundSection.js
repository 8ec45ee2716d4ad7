import { useState } from 'react';
import { Text, View } from 'react-native';
import { BACKGROUND_TYPES } from '../../../skins/options';
import { FIRST_VALUES } from '../constants';
import { useStyles } from '../styles';
import { ArtworkOptions, firstArtwork } from './ArtworkOptions';
import { MediaOptions } from './MediaOptions';
import { ColorOptions, GradientOptions, PatternOptions } from './PaintOptions';
import { Radio } from './Radio';

const OPTIONS = {
  color: ColorOptions,
  gradient: GradientOptions,
  pattern: PatternOptions,
  artwork: ArtworkOptions,
  photo: MediaOptions,
  video: MediaOptions,
};

function firstOf(type) {
  const value = type === 'artwork' ? firstArtwork() : FIRST_VALUES[type];
  return value && { type, value, localUri: null };
}

/** All six on one line, each by the first word of its name. */
function TypePicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.segments} role="group" aria-label="Background">
      {BACKGROUND_TYPES.map(({ id, name }) => (
        <Radio
          key={id}
          label={name}
          selected={id === value}
          style={styles.segment}
          onPress={() => onChange(id)}
        >
          <View style={[styles.segmentFace, id === value && styles.activeSegment]}>
            <Text
              style={[styles.segmentName, id === value && styles.activeLabel]}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {name.split(' ')[0]}
            </Text>
          </View>
        </Radio>
      ))}
    </View>
  );
}

export function BackgroundSection({ skin, tried, shown, busy, change, chooseMedia }) {
  const { background } = skin;
  // A photo or video can be looked at before there is one to show.
  const [awaited, setAwaited] = useState(null);
  const type = awaited ?? background.type;
  const Options = OPTIONS[type];

  function choose(next) {
    const ready = next === background.type ? background : (tried[next] ?? firstOf(next));
    setAwaited(ready ? null : next);
    if (ready && ready !== background) change({ background: ready });
  }

  return (
    <>
      <TypePicker value={type} onChange={choose} />
      <Options
        key={type}
        type={type}
        value={type === background.type ? background.value : null}
        missing={shown.missing === type}
        busy={busy === 'media'}
        onChange={(value) => change({ background: { type, value, localUri: null } })}
        onPick={() => chooseMedia(type)}
      />
    </>
  );
}
