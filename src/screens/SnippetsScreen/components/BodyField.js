import { useRef, useState } from 'react';
import { Text, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/TextField';
import { countCharacters } from '../../../services/characters';
import { PLACEHOLDERS } from '../../../services/snippets/placeholders';
import { MAX_BODY } from '../../../services/snippets/rules';
import { useStyles } from '../styles';
import { useCramped } from './Sheet';

const caretAt = (index) => ({ start: index, end: index });

/** The snippet's text, with chips that put a placeholder at the cursor. */
export function BodyField({ ref, value, readOnly, onChangeText, ...props }) {
  const styles = useStyles();
  const cramped = useCramped();
  const cursor = useRef(caretAt(value.length));
  // Set only after a chip: a selection that is always controlled fights the keyboard's own edits.
  const [selection, setSelection] = useState(undefined);

  function insert(placeholder) {
    const { start, end } = cursor.current;
    cursor.current = caretAt(start + placeholder.length);
    onChangeText(value.slice(0, start) + placeholder + value.slice(end));
    setSelection(cursor.current);
    ref.current.focus();
  }

  function follow({ nativeEvent }) {
    cursor.current = nativeEvent.selection;
    setSelection(undefined);
  }

  return (
    <View>
      <TextField
        ref={ref}
        multiline
        label="Text"
        value={value}
        counter={`${countCharacters(value)}/${MAX_BODY}`}
        readOnly={readOnly}
        selection={selection}
        inputStyle={cramped ? styles.crampedBody : styles.body}
        onChangeText={onChangeText}
        onSelectionChange={follow}
        {...props}
      />
      {!readOnly && (
        <>
          <ChipRow wrap label="Placeholders" style={styles.placeholders}>
            {PLACEHOLDERS.map((placeholder) => (
              <Chip key={placeholder} label={placeholder} dense onPress={() => insert(placeholder)} />
            ))}
          </ChipRow>
          <Text style={styles.detail}>These are filled in when you insert the snippet.</Text>
        </>
      )}
    </View>
  );
}
