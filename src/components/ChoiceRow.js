import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Row } from './Row';

/** A row with one chip for each of `options`, which are `{ value, label, icon }`. */
export function ChoiceRow({ title, options, value, onValueChange, disabled, ...props }) {
  const chips = (
    <ChipRow wrap label={title} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          style={disabled && styles.chip}
          onPress={() => onValueChange(option.value)}
        />
      ))}
    </ChipRow>
  );
  return <Row title={title} below={chips} disabled={disabled} {...props} />;
}

const styles = StyleSheet.create({
  chips: { paddingVertical: SPACE.xs },
  // A disabled row is dimmed as a whole.
  chip: { opacity: 1 },
});
