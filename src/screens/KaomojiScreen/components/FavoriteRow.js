import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useStyles } from '../styles';

/** A row of a group that the list draws a row at a time, so each one rounds its own corners. */
export function FavoriteRow({ kaomoji, first, last, onRemove }) {
  const styles = useStyles();
  return (
    <Row
      role="listitem"
      title={kaomoji}
      style={[styles.row, first ? styles.first : styles.divided, last && styles.last]}
    >
      <IconButton
        icon="trash-outline"
        label={`Remove ${kaomoji}`}
        style={styles.remove}
        onPress={() => onRemove(kaomoji)}
      />
    </Row>
  );
}
