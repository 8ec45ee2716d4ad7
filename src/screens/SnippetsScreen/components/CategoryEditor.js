import { TextField } from '../../../components/TextField';
import { services } from '../../../services';
import { countCharacters } from '../../../services/characters';
import { MAX_CATEGORY_NAME, categorySchema } from '../../../services/snippets/rules';
import { useForm } from '../useForm';
import { Sheet } from './Sheet';

export function CategoryEditor({ category, onSaved, onClose }) {
  const store = services.snippets.saveCategory;
  const form = useForm({ initial: category, schema: categorySchema, store, onSaved });
  const { name } = form.draft;
  return (
    <Sheet title={category.id ? 'Rename category' : 'New category'} form={form} onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        error={form.errors.name}
        counter={`${countCharacters(name)}/${MAX_CATEGORY_NAME}`}
        returnKeyType="done"
        onChangeText={(text) => form.set('name', text)}
        onSubmitEditing={form.save}
      />
    </Sheet>
  );
}
