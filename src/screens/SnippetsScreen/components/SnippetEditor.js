import { useRef } from 'react';
import { Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/TextField';
import { services } from '../../../services';
import { countCharacters } from '../../../services/characters';
import { LIMIT_MESSAGES } from '../../../services/premium/limits';
import { MAX_TITLE, snippetSchema } from '../../../services/snippets/rules';
import { useStyles } from '../styles';
import { useForm } from '../useForm';
import { BodyField } from './BodyField';
import { Sheet } from './Sheet';

const NO_CATEGORY = { id: null, name: 'None' };

export function SnippetEditor({ snippet, editable, categories, onSaved, onDelete, onClose }) {
  const styles = useStyles();
  const form = useForm({ initial: snippet, schema: snippetSchema, store: services.snippets.save, onSaved });
  const { draft, errors, set } = form;
  const bodyInput = useRef(null);

  return (
    <Sheet
      title={snippet.id ? `${editable ? 'Edit' : 'View'} snippet` : 'New snippet'}
      form={form}
      canSave={editable}
      onClose={onClose}
    >
      {!editable && <Text style={styles.detail}>{LIMIT_MESSAGES.readOnly}</Text>}
      <TextField
        label="Title"
        placeholder="Optional"
        value={draft.title}
        error={errors.title}
        counter={`${countCharacters(draft.title)}/${MAX_TITLE}`}
        readOnly={!editable}
        returnKeyType="next"
        onChangeText={(text) => set('title', text)}
        onSubmitEditing={() => bodyInput.current.focus()}
      />
      <BodyField
        ref={bodyInput}
        value={draft.body}
        error={errors.body}
        readOnly={!editable}
        onChangeText={(text) => set('body', text)}
      />
      {categories.length > 0 && (
        <View>
          <Text style={styles.label}>Category</Text>
          <ChipRow wrap label="Category">
            {[NO_CATEGORY, ...categories].map(({ id, name }) => (
              <Chip
                key={String(id)}
                label={name}
                selected={id === draft.categoryId}
                disabled={!editable}
                onPress={() => set('categoryId', id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {snippet.id ? (
        <Button variant="secondary" icon="trash-outline" title="Delete snippet" onPress={onDelete} />
      ) : null}
    </Sheet>
  );
}
