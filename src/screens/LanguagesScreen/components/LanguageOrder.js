import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { ReorderableList } from '../../../components/ReorderableList';
import { Row } from '../../../components/Row';
import { LANGUAGES } from '../../../typing/languages';
import { ORDER_ROW_HEIGHT, useStyles } from '../styles';

const nameOf = ({ code }) => LANGUAGES[code].name;

export function LanguageOrder({ enabled, onReorder, onSwitch }) {
  const styles = useStyles();
  const hasSeveral = enabled.length > 1;
  return (
    <Group
      title="On your keyboard"
      footer={
        hasSeveral
          ? 'The globe key goes through them in this order. Drag a handle to change it.'
          : 'Turn on another language below, and a globe key switches between them.'
      }
    >
      <ReorderableList
        scroll={false}
        data={enabled}
        rowHeight={ORDER_ROW_HEIGHT}
        keyExtractor={({ code }) => code}
        labelFor={nameOf}
        onReorder={onReorder}
        renderItem={({ item, index, handle }) => (
          <Row
            icon="globe-outline"
            title={nameOf(item)}
            detail={LANGUAGES[item.code].layouts[item.layout].name}
            lines={1}
            style={[styles.orderRow, index > 0 && styles.divided]}
          >
            {hasSeveral && (
              <>
                <IconButton
                  icon="remove-circle-outline"
                  label={`Turn off ${nameOf(item)}`}
                  onPress={() => onSwitch(item.code, false)}
                />
                {handle}
              </>
            )}
          </Row>
        )}
      />
    </Group>
  );
}
