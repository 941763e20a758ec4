/** Colours of pieces and of controls over the camera, which are the same in both themes. */
export const FIXED_COLORS = {
  piece: '#F4E7CB',
  pieceSelected: '#F6DDAA',
  ink: '#1C1C1E',
  seam: '#9A6B12',
  markLine: '#2563A8',
  highlight: '#FF9F0A',
  alert: '#FF3B30',
  confirmed: '#34C759',
  white: '#FFFFFF',
  camera: '#000000',
  cameraPanel: 'rgba(10, 10, 10, 0.7)',
  cameraControl: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#EFEFF1',
  canvas: '#F3F3F5',
  border: '#E5E5EA',
  gridMinor: '#F0F0F2',
  gridMajor: '#E0E0E5',
  text: '#1C1C1E',
  textSecondary: '#6A6A6F',
  onPrimary: '#FFFFFF',
  error: '#C9001A',
  errorFill: '#FDECEC',
  success: '#17692F',
  successFill: '#E5F6EA',
  warning: '#7A4D00',
  warningFill: '#FFF3DC',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Gradient = readonly [string, string, string];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  primaryGradient: Gradient;
}

export const GRAPHITE_GRADIENT: Gradient = ['#5E5E5E', '#3E3E3E', '#1F1F1F'];

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  primaryGradient: GRAPHITE_GRADIENT,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...FIXED_COLORS,
    background: '#0E0E10',
    card: '#1C1C1E',
    fill: '#2E2E32',
    canvas: '#252528',
    border: '#343438',
    gridMinor: '#19191C',
    gridMajor: '#29292D',
    text: '#F5F5F7',
    textSecondary: '#A5A5AB',
    onPrimary: '#1C1C1E',
    error: '#FF8078',
    errorFill: '#3D1A19',
    success: '#7BDD97',
    successFill: '#15301E',
    warning: '#FFCB6B',
    warningFill: '#372A10',
  },
  primaryGradient: ['#FFFFFF', '#ECECEF', '#D4D4D8'],
};

export const SHADOWS = {
  card: '0 0 10px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 20px rgba(0, 0, 0, 0.14)',
};

export const RADII = { field: 14, card: 20, sheet: 26, pill: 999 };

export const SCREEN_PADDING = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
