import { SPACE } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const ORDER_ROW_HEIGHT = 64;

export const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.xl },
  orderRow: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
  search: { padding: SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
