export const colors = {
  background: '#0B0D13',
  surface: '#151821',
  surfaceRaised: '#1D212C',
  progressTrack: '#2A2F3D',
  border: 'rgba(255, 255, 255, 0.09)',
  controlBorder: '#8A90A2',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  textPrimary: '#F3F4F8',
  textSecondary: '#B9BECB',
  primary: '#FF9F45',
  primaryLight: '#FFC878',
  onPrimary: '#1A0F02',
  success: '#5BD98A',
  warning: '#FBCB4B',
  info: '#86BBFF',
  accent: '#C1ADFF',
  danger: '#FF9C94',
};

const FILL_ALPHA_HEX = '1A'; // 10%
const BORDER_ALPHA_HEX = '40'; // 25%

function createTone(color) {
  return { color, fill: color + FILL_ALPHA_HEX, border: color + BORDER_ALPHA_HEX };
}

/** Values of the `tone` prop. `danger` is for risk to a person and for deletion only. */
export const tones = {
  primary: createTone(colors.primary),
  success: createTone(colors.success),
  warning: createTone(colors.warning),
  info: createTone(colors.info),
  accent: createTone(colors.accent),
  danger: createTone(colors.danger),
};

/** Start and end colours of the children's hero cards. */
export const gradients = { accent: ['#33266E', '#1F1846'], info: ['#17335C', '#121A2E'] };
