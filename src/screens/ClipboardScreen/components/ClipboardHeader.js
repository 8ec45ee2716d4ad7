import { Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Group } from '../../../components/Group';
import { RETENTION_OPTIONS } from '../constants';
import { useStyles } from '../styles';

export function ClipboardHeader({ list: { items, complete }, retention, setRetention, clearUnpinned }) {
  const styles = useStyles();
  const mayHaveUnpinned = !complete || items?.some(({ pinned }) => !pinned);
  return (
    <>
      <Group>
        <ChoiceRow
          title="Keep unpinned copies for"
          options={RETENTION_OPTIONS}
          value={retention}
          onValueChange={setRetention}
        />
      </Group>
      {items?.length > 0 && (
        <View style={styles.heading}>
          <Text style={styles.headingText} role="heading">
            History
          </Text>
          {mayHaveUnpinned && <Button variant="plain" title="Clear unpinned" onPress={clearUnpinned} />}
        </View>
      )}
    </>
  );
}
