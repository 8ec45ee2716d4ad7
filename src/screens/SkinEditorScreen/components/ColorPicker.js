import { colord } from 'colord';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/ChipRow';
import { SliderRow } from '../../../components/SliderRow';
import { SWATCHES } from '../constants';
import { useStyles } from '../styles';
import { ColorWheel } from './ColorWheel';
import { HexField } from './HexField';
import { Radio } from './Radio';

// On black, the wheel would seem to do nothing.
const DIMMEST_ON_WHEEL = 15;

function Mixer({ color, onChange }) {
  const styles = useStyles();
  // Hex forgets the hue of a grey and the saturation of black, so the wheel remembers its own position.
  const [mixed, setMixed] = useState(null);
  const hsv = mixed && colord(mixed).toHex() === color ? mixed : colord(color).toHsv();
  function mix(patch) {
    const next = { ...hsv, ...patch };
    setMixed(next);
    onChange(colord(next).toHex());
  }

  return (
    <View style={styles.mixer}>
      <ColorWheel hsv={hsv} onChange={(point) => mix({ ...point, v: Math.max(hsv.v, DIMMEST_ON_WHEEL) })} />
      <View style={styles.fill}>
        <HexField color={color} onChange={onChange} />
        <SliderRow
          title="Brightness"
          lines={1}
          value={hsv.v}
          min={0}
          max={100}
          format={() => ''}
          onValueChange={(v) => mix({ v })}
        />
      </View>
    </View>
  );
}

/** Edits `colors`, one at a time, from swatches, a wheel or hex. `names` label them when there are several. */
export function ColorPicker({ names, colors, onChange }) {
  const styles = useStyles();
  const [wanted, setWanted] = useState(0);
  const index = Math.min(wanted, colors.length - 1);
  const color = colors[index];
  const setColor = (next) => onChange(colors.map((each, at) => (at === index ? next : each)));

  return (
    <Card style={styles.colorCard}>
      {names && (
        <View style={styles.wells} role="group" aria-label="Color to change">
          {names.map((name, at) => (
            <Radio
              key={name}
              label={name}
              selected={at === index}
              style={styles.well}
              selectedStyle={styles.activeWell}
              onPress={() => setWanted(at)}
            >
              <View style={[styles.dot, { backgroundColor: colors[at] }]} />
              <Text style={[styles.wellName, at === index && styles.activeLabel]} numberOfLines={1}>
                {name}
              </Text>
            </Radio>
          ))}
        </View>
      )}
      <ChipRow label="Swatches" style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, value]) => (
          <Radio
            key={name}
            label={name}
            selected={value === color}
            style={styles.swatch}
            selectedStyle={styles.chosen}
            onPress={() => setColor(value)}
          >
            <View style={[styles.dot, styles.swatchFace, { backgroundColor: value }]} />
          </Radio>
        ))}
      </ChipRow>
      <Mixer key={index} color={color} onChange={setColor} />
    </Card>
  );
}
