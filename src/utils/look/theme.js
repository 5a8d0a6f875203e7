import { fonts, textSize } from './fonts';

export const colors = {
  ink: '#101c26',
  muted: '#3d4b57',
  page: '#f2f5f7',
  surface: '#ffffff',
  header: '#0c2d50',
  headerControl: '#27496f',
  headerMuted: '#aec0d4',
  action: '#0b4a8f',
  actionPressed: '#07335f',
  tint: '#e3edf8',
  error: '#9c1313',
  errorPressed: '#6e0c0c',
  notice: '#553a00',
  noticeGround: '#fff3d1',
  disabled: '#e0e6eb',
  dimmed: '#8d99a3',
  outline: '#66757f',
  divider: '#d5dde3',
  shadow: 'rgba(16, 28, 38, 0.3)',
  scrim: 'rgba(16, 28, 38, 0.6)',
};

export const componentColors = {
  base: '#1565c0',
  hardener: '#d9570d',
  thinner: '#0b8068',
  additive: '#7647b8',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { control: 10, card: 14 };

export const TOUCH_SIZE = 48;
/** How far a slim control's target reaches below what it shows, to be a full TOUCH_SIZE. */
export const SLIM_REACH = 30;
export const CONTENT_WIDTH = 640;
export const HEADER_HEIGHT = TOUCH_SIZE + space.s;
export const TAB_BAR_HEIGHT = 57;

/** A screen under this height is a phone on its side, or a small window. */
export const LOW_SCREEN = 500;

export const textSizes = {
  note: 12,
  disclaimer: 13,
  small: 14,
  body: 16,
  strong: 18,
  input: 20,
  figure: 32,
};

/** The height of a line of Roboto, as a share of its text size. */
export const LINE = 1.2;

const style = (font, size, color = colors.ink) => ({ ...font, fontSize: textSize(size), color });

export const typography = {
  title: style(fonts.bold, textSizes.input),
  strong: style(fonts.bold, textSizes.strong),
  input: style(fonts.regular, textSizes.input),
  body: style(fonts.regular, textSizes.body),
  paragraph: { ...style(fonts.regular, textSizes.body), lineHeight: textSize(23) },
  button: style(fonts.medium, textSizes.body),
  label: style(fonts.medium, textSizes.small, colors.muted),
  small: style(fonts.regular, textSizes.small, colors.muted),
};
