import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useTheme } from '../../../contexts/ThemeContext';
import { useStyles } from '../styles';

const WAYS_TO_START = 'Start from a color, a picture, or your own photo or video.';

function ImportButton({ actions, style }) {
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      title="Import a skin file"
      busy={actions.busy === 'import'}
      style={style}
      onPress={actions.importSkin}
    />
  );
}

export function MySkinsEmpty({ status, premium, onRetry, actions }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (status === 'loading') return <ActivityIndicator style={styles.waiting} color={colors.accent} />;
  if (status === 'failed') {
    return (
      <EmptyState icon="warning-outline" title="Your skins could not be read" message="Nothing was erased.">
        <Button title="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="brush-outline"
      title="No skins of your own yet"
      message={premium ? WAYS_TO_START : `${WAYS_TO_START} Trying is free; saving needs Premium.`}
    >
      <Button title="Make a skin" icon="add" onPress={() => actions.startFrom()} />
      <ImportButton actions={actions} />
    </EmptyState>
  );
}

export function MySkinsFooter({ actions }) {
  return <ImportButton actions={actions} style={useStyles().importMore} />;
}
