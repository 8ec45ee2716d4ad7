import { Pressable } from 'react-native';
import { useStyles } from '../styles';

export function Radio({ label, selected, style, selectedStyle, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={({ pressed }) => [style, selected && selectedStyle, pressed && styles.pressed]}
      {...props}
    />
  );
}
