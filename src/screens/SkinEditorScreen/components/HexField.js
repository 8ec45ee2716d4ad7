import { colord } from 'colord';
import { useState } from 'react';
import { TextField } from '../../../components/TextField';
import { useStyles } from '../styles';

const digitsOf = (text) => text.trim().replace(/^#/, '');
const colorOf = (text) =>
  /^([0-9a-f]{3}){1,2}$/i.test(digitsOf(text)) ? colord(`#${digitsOf(text)}`).toHex() : null;

/** Six digits apply as they are typed. Three apply on leaving the field, since they may be half of six. */
export function HexField({ color, onChange }) {
  const styles = useStyles();
  // Typed text shows only while the colour is the one that it left behind.
  const [typed, setTyped] = useState(null);
  const current = typed?.color === color ? typed : null;

  function type(text) {
    const whole = digitsOf(text).length === 6 && colorOf(text);
    setTyped({ text, color: whole || color, invalid: !/^[0-9a-f]{0,6}$/i.test(digitsOf(text)) });
    if (whole) onChange(whole);
  }

  function finish() {
    if (!current) return;
    const result = colorOf(current.text);
    setTyped(result ? null : { ...current, invalid: true });
    if (result) onChange(result);
  }

  return (
    <TextField
      label="Hex"
      value={current?.text ?? color}
      error={current?.invalid && 'Use six digits, 0–9 and a–f.'}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      selectTextOnFocus
      style={styles.hex}
      onChangeText={type}
      onBlur={finish}
    />
  );
}
