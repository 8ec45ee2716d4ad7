import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { GRID } from './constants';

export const useStyles = createThemedStyles(({ colors, shadow }) => ({
  fill: { flex: 1 },
  field: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  wideTop: { flexDirection: 'row', alignItems: 'center' },
  wideField: { width: '36%', paddingLeft: SPACE.lg, marginRight: SPACE.sm },
  shelves: { paddingVertical: 6 },

  grid: {
    flexGrow: 1,
    paddingHorizontal: GRID.margin,
    paddingTop: SPACE.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  gridRow: { gap: GRID.gap, paddingBottom: GRID.gap },
  card: { borderRadius: RADIUS.md },
  caption: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.md,
    paddingRight: 10,
  },
  cardName: { ...TYPE.chip, flex: 1, color: colors.text },
  wornRing: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  lock: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pressed,
  },
  reminder: { marginBottom: GRID.gap },
  importMore: { alignSelf: 'center', marginTop: SPACE.sm },
  waiting: { padding: SPACE.xxl },

  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    ...CONTENT_COLUMN,
    maxHeight: '100%',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.hairline}, ${shadow.raised}`,
  },
  wideSheet: {
    maxHeight: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.background,
  },
  wideStage: { flex: 1 },
  wideSide: { flexGrow: 0, width: 280, alignSelf: 'stretch' },
  wideSideContent: { flexGrow: 1, justifyContent: 'space-between' },
  sheetHeader: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  sheetTitle: { ...TYPE.title, color: colors.text },
  sheetDetail: { ...TYPE.detail, color: colors.muted },
  controls: { paddingBottom: SPACE.md },
  options: { paddingHorizontal: SPACE.lg, paddingVertical: 6 },
  apply: { marginHorizontal: SPACE.lg },
}));
