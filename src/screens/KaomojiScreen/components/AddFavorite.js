import { Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useStyles } from '../styles';

const LABEL = 'New favorite';

export function AddFavorite({ draft, problem, edit, add }) {
  const styles = useStyles();
  return (
    <View style={styles.form}>
      <Text style={styles.label}>{LABEL}</Text>
      <View style={styles.formLine}>
        <TextField
          hideLabel
          label={LABEL}
          placeholder="Type or paste a kaomoji"
          value={draft}
          error={problem}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          style={styles.field}
          inputStyle={styles.input}
          onChangeText={edit}
          onSubmitEditing={add}
        />
        <Button title="Add" onPress={add} />
      </View>
    </View>
  );
}
