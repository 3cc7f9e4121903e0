/** Phones pick a weight by its family's name, so each weight is a family. */
export const FONTS = { normal: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
