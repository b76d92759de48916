import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  doubleFill: { flex: 2 },
  hidden: { display: 'none' },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { maxWidth: '100%', textAlign: 'center' },
  /** Children side by side, centred vertically. */
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  /** Children side by side, at equal height. */
  columns: { flexDirection: 'row', gap: spacing.small },
  /** Buttons side by side, or stacked when their labels do not fit. Each takes wrappingButton. */
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  wrappingButton: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
  stack: { gap: spacing.small },
  sections: { gap: spacing.panel },
  page: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  pagePadding: { padding: spacing.page },
  panelPadding: { padding: spacing.panel },
  box: { borderWidth: sizes.border, borderColor: colors.border, backgroundColor: colors.surface },
  /** Combined with box, continues the box above it. */
  attached: { borderTopWidth: 0 },
  pointerEventsNone: { pointerEvents: 'none' },
  pointerEventsBoxNone: { pointerEvents: 'box-none' },
});
