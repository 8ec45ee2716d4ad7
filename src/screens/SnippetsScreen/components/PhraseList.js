import { ScrollView, Text } from 'react-native';

import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { QUICK_PHRASES } from '../../../services/snippets/quickPhrases';
import { useStyles } from '../styles';

export function PhraseList({ onCopy }) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <Text style={styles.note}>Ready on the keyboard. Copy one to edit it.</Text>
      <Group>
        {QUICK_PHRASES.map((phrase) => (
          <Row key={phrase} title={phrase}>
            <IconButton
              icon="duplicate-outline"
              label={`Copy to snippets: ${phrase}`}
              onPress={() => onCopy(phrase)}
            />
          </Row>
        ))}
      </Group>
    </ScrollView>
  );
}
