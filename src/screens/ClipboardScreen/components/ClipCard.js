import { memo } from 'react';
import { Text, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { COPIED_AT_FORMAT } from '../constants';
import { useStyles } from '../styles';

const copiedAtFormat = new Intl.DateTimeFormat(undefined, COPIED_AT_FORMAT);

/** Takes the clip's fields one by one, so that reading the list again renders only the cards that changed. */
export const ClipCard = memo(function ClipCard({ onAction, ...clip }) {
  const styles = useStyles();
  const { preview, pinned, copiedAt } = clip;
  return (
    <Card role="listitem">
      <Text style={styles.preview} numberOfLines={3}>
        {preview}
      </Text>
      <View style={styles.actions}>
        <Text style={styles.time}>{pinned ? 'Pinned' : copiedAtFormat.format(copiedAt)}</Text>
        <IconButton icon="copy-outline" label={`Copy ${preview}`} onPress={() => onAction('copy', clip)} />
        <IconButton
          icon={pinned ? 'pin' : 'pin-outline'}
          label={`${pinned ? 'Unpin' : 'Pin'} ${preview}`}
          active={pinned}
          onPress={() => onAction('togglePin', clip)}
        />
        <IconButton
          icon="chatbox-ellipses-outline"
          label={`Save as snippet: ${preview}`}
          onPress={() => onAction('saveAsSnippet', clip)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${preview}`}
          onPress={() => onAction('remove', clip)}
        />
      </View>
    </Card>
  );
});
