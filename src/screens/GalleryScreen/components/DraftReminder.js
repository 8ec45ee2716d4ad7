import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { workshop } from '../../../services/skins/workshop';
import { useStyles } from '../styles';

/** The way back to a skin that was left unsaved in the editor. */
export function DraftReminder({ onOpen }) {
  const styles = useStyles();
  const name = useStore(workshop.draft, ({ draft }) => (draft?.edited ? draft.skin.name : null));
  if (name === null) return null;
  return (
    <Card style={styles.reminder}>
      <Row icon="brush-outline" title="Continue your unsaved skin" detail={name} lines={1} onPress={onOpen} />
    </Card>
  );
}
