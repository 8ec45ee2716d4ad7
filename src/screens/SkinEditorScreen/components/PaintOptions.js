import { LinearGradient } from 'expo-linear-gradient';
import { Group } from '../../../components/Group';
import { SliderRow } from '../../../components/SliderRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatGradient, formatPattern, parseGradient, parsePattern } from '../../../skins/background';
import { blend } from '../../../skins/contrast';
import { PatternSwatch } from '../../../skins/drawing/Swatches';
import { PATTERNS, idsOf } from '../../../skins/options';
import { GRADIENTS, TILE_SIZE } from '../constants';
import { useStyles } from '../styles';
import { ColorPicker } from './ColorPicker';
import { Tiles } from './Tiles';

const PRESETS = Object.entries(GRADIENTS).map(([name, value]) => ({ id: value, name }));

export function ColorOptions({ value, onChange }) {
  return <ColorPicker colors={[value]} onChange={([color]) => onChange(color)} />;
}

export function GradientOptions({ value, onChange }) {
  const styles = useStyles();
  const { angle, colors } = parseGradient(value);
  const [start, end] = [colors[0], colors[colors.length - 1]];
  const hasMiddle = colors.length === 3;
  const change = (patch) => onChange(formatGradient({ angle, colors, ...patch }));

  return (
    <>
      <Tiles
        title="Presets"
        options={PRESETS}
        selectedIndex={idsOf(PRESETS).indexOf(value)}
        onSelect={({ id }) => onChange(id)}
        draw={({ id }) => <LinearGradient colors={parseGradient(id).colors} style={styles.gradientFace} />}
      />
      <ColorPicker
        names={hasMiddle ? ['Start', 'Middle', 'End'] : ['Start', 'End']}
        colors={colors}
        onChange={(next) => change({ colors: next })}
      />
      <Group style={styles.inset}>
        <SliderRow
          title="Angle"
          value={angle}
          min={0}
          max={360}
          step={5}
          format={(degrees) => `${degrees}°`}
          onValueChange={(next) => change({ angle: next })}
        />
        <SwitchRow
          title="Middle color"
          value={hasMiddle}
          onValueChange={(on) => change({ colors: on ? [start, blend(start, end, 0.5), end] : [start, end] })}
        />
      </Group>
    </>
  );
}

export function PatternOptions({ value, onChange }) {
  const { name, ground, ink } = parsePattern(value);
  const change = (patch) => onChange(formatPattern({ name, ground, ink, ...patch }));
  return (
    <>
      <Tiles
        title="Patterns"
        options={PATTERNS}
        selectedIndex={idsOf(PATTERNS).indexOf(name)}
        onSelect={({ id }) => change({ name: id })}
        draw={({ id }) => <PatternSwatch name={id} ground={ground} ink={ink} size={TILE_SIZE} />}
      />
      <ColorPicker
        names={['Ground', 'Ink']}
        colors={[ground, ink]}
        onChange={(colors) => change({ ground: colors[0], ink: colors[1] })}
      />
    </>
  );
}
