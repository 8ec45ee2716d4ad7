import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useTheme } from '../../../contexts/ThemeContext';
import { services } from '../../../services';
import { skinAt } from '../../../skins/catalogue';
import { KEY_STYLES } from '../../../skins/options';
import { useStyles } from '../styles';

const PICTURE_KEYS = KEY_STYLES.filter(({ id }) => id === 'clear' || id === 'frosted');

function BuiltInOptions({ skin, onKeyStyle, actions }) {
  const { dark } = useTheme();
  return (
    <>
      {(skin.genre ? PICTURE_KEYS : []).map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === skin.keyStyle} onPress={() => onKeyStyle(id)} />
      ))}
      <Chip label="Customize" icon="brush-outline" onPress={() => actions.startFrom(skinAt(skin, dark))} />
    </>
  );
}

function CustomOptions({ skin, actions }) {
  const exporting = actions.busy === 'export';
  return (
    <>
      <Chip label="Edit" onPress={() => actions.edit(skin)} />
      <Chip label="Copy" onPress={() => actions.startFrom(skin)} />
      <Chip
        label={exporting ? 'Exporting…' : 'Export'}
        disabled={exporting}
        onPress={() => actions.exportSkin(skin)}
      />
      <Chip label="Delete" onPress={() => actions.remove(skin)} />
    </>
  );
}

/** `storedSkin` is a custom skin as it is saved, where `skin` may stand in for missing media. */
export function PreviewControls({ skin, storedSkin, applied, actions, onKeyStyle, onApply }) {
  const styles = useStyles();
  const allowed = useStore(services.premium.store, () => services.premium.allowsSkin(skin));
  return (
    <View testID="preview-controls" style={styles.controls}>
      <ChipRow wrap label="Options" style={styles.options}>
        {skin.builtIn ? (
          <BuiltInOptions skin={skin} onKeyStyle={onKeyStyle} actions={actions} />
        ) : (
          <CustomOptions skin={storedSkin} actions={actions} />
        )}
      </ChipRow>
      <Button
        title={applied ? 'In use' : 'Apply'}
        icon={allowed ? 'checkmark' : 'lock-closed'}
        variant={applied ? 'secondary' : 'primary'}
        style={styles.apply}
        onPress={() => onApply(skin)}
      />
    </View>
  );
}
