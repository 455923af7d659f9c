export const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceSecondary: '#EAECEC',
  text: '#182C3C',
  textSecondary: '#54646F',
  border: 'rgba(24, 44, 60, 0.12)',
  switchTrack: '#859199',
  primary: '#1F3A50',
  onPrimary: '#FFFFFF',
  accent: '#A67E38',
  accentText: '#7D5E20',
  accentSurface: '#F3EAD7',
  success: '#2F6F62',
  successSurface: '#DFECE7',
  danger: '#9E4740',
  dangerSurface: '#F7E6E2',
};

export const DARK_COLORS = {
  background: '#0F1A23',
  surface: '#182632',
  surfaceSecondary: '#21323F',
  text: '#ECE9E2',
  textSecondary: '#A2B0BA',
  border: 'rgba(236, 233, 226, 0.13)',
  switchTrack: '#61717E',
  primary: '#DDE6EC',
  onPrimary: '#12212D',
  accent: '#D6B476',
  accentText: '#D6B476',
  accentSurface: '#332F25',
  success: '#86C4B4',
  successSurface: '#1B3634',
  danger: '#EBA097',
  dangerSurface: '#3A2627',
};

/** The same tokens for content that is drawn over a landscape, in both colour schemes. */
export const OVERLAY_COLORS = {
  ...DARK_COLORS,
  background: '#0E1F2E',
  surface: 'rgba(255, 255, 255, 0.12)',
  surfaceSecondary: 'rgba(255, 255, 255, 0.14)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.86)',
  border: 'rgba(255, 255, 255, 0.26)',
  primary: '#FFFFFF',
  onPrimary: '#182C3C',
  accent: '#E8CB94',
  accentText: '#E8CB94',
};

/** `sky` runs from the top to the horizon, and `layers` from far to near. */
export const LANDSCAPE_PALETTES = {
  shore: {
    sky: ['#16314A', '#2D5E73', '#D9B98A'],
    layers: ['#3F7481', '#2A5869', '#1B3F52', '#122B3C'],
    sun: '#F6E3BC',
  },
  dawn: {
    sky: ['#34365C', '#7A5670', '#F0B58C'],
    layers: ['#96667A', '#6C4F6E', '#483C5C', '#2B2943'],
    sun: '#FFE6C4',
  },
  forest: {
    sky: ['#14302F', '#2F5D52', '#C9CF9F'],
    layers: ['#56836A', '#3A6753', '#244B3F', '#15312C'],
    sun: '#F3F0CC',
  },
  dunes: {
    sky: ['#3B2B35', '#84503F', '#EDBB7E'],
    layers: ['#B0744C', '#8B573E', '#633E35', '#3D2929'],
    sun: '#FFE9BF',
  },
  night: {
    sky: ['#080F1E', '#142444', '#33507A'],
    layers: ['#263E63', '#1B2E4D', '#122038', '#0A1425'],
    sun: '#E9EEF5',
  },
};

export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.5)';
export const SPHERE_GRADIENT_COLORS = ['#FFF8E8', '#EBD5A4'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 22 };
export const RADIUS = { tile: 14, control: 18, card: 22, illustratedCard: 28, full: 999 };
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 56;
