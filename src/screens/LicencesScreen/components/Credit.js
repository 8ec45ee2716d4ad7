import { useState } from 'react';
import { Text } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SIZE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { useStyles } from '../styles';

export function Credit({ name, detail, notice }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row title={name} detail={detail} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={SIZE.smallIcon} color={colors.muted} />
      </Row>
      {open && (
        <Text selectable style={styles.notice}>
          {notice}
        </Text>
      )}
    </>
  );
}
