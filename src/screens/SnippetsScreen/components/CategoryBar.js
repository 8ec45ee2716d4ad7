import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useStyles } from '../styles';

export function CategoryBar({ tabs, tab, category, onChoose, onEdit, onDelete }) {
  const styles = useStyles();
  return (
    <>
      <ChipRow label="Categories" style={styles.tabs}>
        {tabs.map(({ id, label }) => (
          <Chip key={id} label={label} selected={id === tab} onPress={() => onChoose(id)} />
        ))}
        <Chip icon="add" label="Category" aria-label="Add a category" onPress={() => onEdit({ name: '' })} />
      </ChipRow>
      {category && (
        <View style={styles.categoryActions}>
          <Button variant="plain" icon="pencil-outline" title="Rename" onPress={() => onEdit(category)} />
          <Button variant="plain" icon="trash-outline" title="Delete category" onPress={onDelete} />
        </View>
      )}
    </>
  );
}
