import { Children } from 'react';
import { Text, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles } from '../contexts/ThemeContext';
import { Card } from './Card';

/** Rows on one card, with a hairline between them. */
export function Group({ title, footer, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <Text style={styles.title} role="heading">
          {title}
        </Text>
      ) : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footer ? <Text style={styles.footer}>{footer}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACE.sm },
  title: { ...TYPE.label, paddingHorizontal: SPACE.lg, color: colors.muted },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { ...TYPE.detail, paddingHorizontal: SPACE.lg, color: colors.muted },
}));
