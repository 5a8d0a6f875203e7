import { readFileSync } from 'node:fs';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import icons from '../../src/utils/look/icons.json';
import { colors } from '../../src/utils/look/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const levels = [luminance(colors[a]) + 0.05, luminance(colors[b]) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS_BY_TEXT = {
  ink: ['page', 'surface', 'tint', 'noticeGround'],
  muted: ['page', 'surface', 'tint', 'noticeGround', 'disabled'],
  action: ['page', 'surface', 'tint', 'noticeGround'],
  error: ['page', 'surface', 'tint'],
  notice: ['noticeGround'],
  noticeGround: ['header'],
  headerMuted: ['header'],
  surface: ['header', 'headerControl', 'ink', 'action', 'actionPressed', 'error', 'errorPressed'],
};

test.each(
  Object.entries(GROUNDS_BY_TEXT).flatMap(([text, grounds]) => grounds.map((each) => [text, each])),
)('%s text on %s reaches 7:1', (text, ground) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(7);
});

test('a field’s outline reaches 3:1', () => {
  expect(contrast('outline', 'page')).toBeGreaterThanOrEqual(3);
});

test('every icon is in the font', () => {
  expect(Object.values(icons).filter((name) => !(name in glyphs))).toEqual([]);
});

test('the browser’s theme colour and the manifest follow the header', () => {
  expect(readFileSync('web/index.html', 'utf8')).toContain(
    `"theme-color" content="${colors.header}"`,
  );
  expect(readFileSync('vite.config.mjs', 'utf8')).toContain(`theme_color: '${colors.header}'`);
});
