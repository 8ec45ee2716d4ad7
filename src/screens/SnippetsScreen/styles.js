import { Platform, StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { CONTENT_COLUMN, RADIUS, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';

export const ROW_HEIGHT = 72;
export const HEADER_HEIGHT = 64;

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  tabs: { paddingTop: SPACE.sm },
  categoryActions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  list: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.sm },
  opener: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, paddingLeft: SPACE.lg },
  pressed: { backgroundColor: colors.pressed },
  title: { ...TYPE.button, color: colors.text },
  text: { ...TYPE.body, color: colors.text },
  detail: { ...TYPE.detail, color: colors.muted },
  note: { ...TYPE.detail, padding: SPACE.sm, textAlign: 'center', color: colors.muted },
  frame: { maxHeight: '100%' },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingTop: SPACE.xs,
    ...Platform.select({ web: { overflow: 'clip' } }),
  },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  sheetHeader: {
    ...CONTENT_COLUMN,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  sheetTitle: { ...TYPE.title, flex: 1, color: colors.text },
  form: { ...CONTENT_COLUMN, gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
  crampedForm: { maxWidth: '100%', paddingTop: SPACE.sm, paddingLeft: 60, paddingRight: 112 },
  beside: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    left: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  body: { height: 96 },
  crampedBody: { height: 64, minHeight: 64 },
  placeholders: { columnGap: 6 },
  label: { ...TYPE.label, color: colors.muted },
}));
