import { ScrollView, View } from 'react-native';
import { CONTENT_COLUMN, SPACE } from '../constants/layout';
import { createThemedStyles } from '../contexts/ThemeContext';

/** A screen's body. `header` and `footer` stay in view; `scroll={false}` is for a screen that holds its own list. */
export function Screen({ scroll = true, header, footer, style, contentStyle, scrollRef, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.screen, style]}>
      {header ? <View style={styles.column}>{header}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.column, styles.padded, contentStyle]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  column: CONTENT_COLUMN,
  fill: { flex: 1 },
  padded: { flexGrow: 1, padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
}));
