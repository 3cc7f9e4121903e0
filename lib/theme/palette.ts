/** The purple of filled controls, the same in light and dark. */
export const BRAND = '#7c3aee';

const light = {
  background: '#ffffff',
  card: '#ffffff',
  foreground: '#09090b',
  muted: '#f4f4f5',
  subtle: '#6b6b75',
  border: '#e4e4e7',
  accent: BRAND,
  club: '#c2410c',
  danger: '#b91c1c',
};

const dark: Palette = {
  background: '#09090b',
  card: '#0e0e11',
  foreground: '#fafafa',
  muted: '#2a2a2e',
  subtle: '#a1a1aa',
  border: '#3d3d42',
  accent: '#a47bf8',
  club: '#fb923c',
  danger: '#f87171',
};

/** Tailwind's colour classes are made from these, so classes and drawings cannot drift apart. */
export const PALETTES = { light, dark };
export type Palette = typeof light;
