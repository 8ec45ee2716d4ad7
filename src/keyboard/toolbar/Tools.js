import { StyleSheet } from 'react-native';
import { host } from '../../../modules/keyboard-host';
import { PANELS } from '../panels/registry';
import { ToolButton } from './ToolButton';

/** A button for each panel, and the way to the companion. */
export function Tools({ panel, onPanel, preview }) {
  return (
    <>
      {Object.entries(PANELS).map(([name, { title, icon }]) => (
        <ToolButton
          key={name}
          icon={name === panel ? icon : `${icon}-outline`}
          label={title}
          active={name === panel}
          style={styles.tool}
          onPress={() => onPanel(name === panel ? null : name)}
        />
      ))}
      {!preview && (
        <ToolButton
          icon="settings-outline"
          label="Settings"
          style={styles.tool}
          onPress={() => host.openCompanion('settings')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1, flexShrink: 1 } });
