import { createStyles } from '../../theme/createStyles';

export const useFieldStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.field,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  searchBox: { minHeight: 48, borderRadius: radii.round },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
}));
