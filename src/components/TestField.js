import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A one-line field for trying the keyboard. What is typed in it is kept nowhere. */
export function TestField({ ref, label = 'Try the keyboard', style, ...props }) {
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current);

  return (
    <View style={[styles.line, style]}>
      <TextField
        ref={input}
        label={label}
        hideLabel
        placeholder={label}
        autoCapitalize="sentences"
        enterKeyHint="done"
        style={styles.field}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {focused && (
        <>
          <IconButton
            icon="close-circle-outline"
            label="Clear the field"
            onPress={() => input.current.clear()}
          />
          <IconButton icon="chevron-down" label="Hide the keyboard" onPress={Keyboard.dismiss} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
