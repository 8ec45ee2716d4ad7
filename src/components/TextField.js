import { useState } from 'react';
import { Platform, Text, TextInput, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';

/** A labelled input. Other props go to the input, which `as` can replace. */
export function TextField({
  label,
  hideLabel = false,
  error,
  counter,
  as: Input = TextInput,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.heading}>
          <Text style={styles.label}>{label}</Text>
          {counter ? <Text style={styles.counter}>{counter}</Text> : null}
        </View>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <Text style={styles.error} role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  label: { ...TYPE.label, flexShrink: 1, color: colors.muted },
  counter: { ...TYPE.detail, color: colors.muted, fontVariant: ['tabular-nums'] },
  input: {
    ...TYPE.body,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.field,
    color: colors.text,
    // A browser then brings the field into view with its label.
    ...Platform.select({ web: { scrollMarginTop: 28, scrollMarginBottom: SPACE.sm } }),
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineWidth: 1, outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  error: { ...TYPE.detail, color: colors.danger },
}));
