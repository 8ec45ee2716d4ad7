import { ActivityIndicator, View } from 'react-native';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../contexts/ThemeContext';
import { MAX_NAME_LENGTH } from '../../../skins/schema';
import { useStyles } from '../styles';

export function DetailsSection({
  skin,
  nameError,
  busy,
  change,
  exportSkin,
  importSkin,
  startBlank,
  discard,
  remove,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const disabled = Boolean(busy);
  const progressOf = (task) => (busy === task ? <ActivityIndicator color={colors.accent} /> : null);

  return (
    <View style={styles.inset}>
      <TextField
        label="Name"
        value={skin.name}
        maxLength={MAX_NAME_LENGTH}
        counter={`${skin.name.length}/${MAX_NAME_LENGTH}`}
        error={nameError}
        enterKeyHint="done"
        onChangeText={(name) => change({ name })}
      />
      <Group>
        <Row icon="share-outline" title="Export as a skin file" disabled={disabled} onPress={exportSkin}>
          {progressOf('export')}
        </Row>
        <Row icon="download-outline" title="Import a skin file" disabled={disabled} onPress={importSkin}>
          {progressOf('import')}
        </Row>
        <Row icon="add-circle-outline" title="Start a new skin" disabled={disabled} onPress={startBlank} />
      </Group>
      <Group>
        <Row
          icon="close-circle-outline"
          title="Discard changes"
          danger
          disabled={disabled}
          onPress={discard}
        />
        {remove && (
          <Row icon="trash-outline" title="Delete this skin" danger disabled={disabled} onPress={remove} />
        )}
      </Group>
    </View>
  );
}
