import { Text, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { useStyles } from '../styles';
import { Radio } from './Radio';

/** One choice of several, shown as a small picture over its name. */
export function Tile({ name, selected, wide = false, onPress, children }) {
  const styles = useStyles();
  return (
    <Radio label={name} selected={selected} style={[styles.tile, wide && styles.wideTile]} onPress={onPress}>
      <View style={[styles.tileFrame, wide && styles.stretched, selected && styles.chosen]}>
        <View style={styles.tileFace}>{children}</View>
      </View>
      <Text style={[styles.tileName, selected && styles.activeLabel]} numberOfLines={1}>
        {name}
      </Text>
    </Radio>
  );
}

export function Choices({ title, style, children }) {
  const styles = useStyles();
  return (
    <View>
      <Text style={styles.heading} role="heading">
        {title}
      </Text>
      <ChipRow wrap label={title} style={style}>
        {children}
      </ChipRow>
    </View>
  );
}

/** `options` are `{ id, name }`, and `draw(option, index)` gives each one's picture. */
export function Tiles({ title, options, selectedIndex, onSelect, draw }) {
  const styles = useStyles();
  return (
    <Choices title={title} style={styles.tiles}>
      {options.map((option, index) => (
        <Tile
          key={option.id}
          name={option.name}
          selected={index === selectedIndex}
          onPress={() => onSelect(option, index)}
        >
          {draw(option, index)}
        </Tile>
      ))}
    </Choices>
  );
}
