import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../utils/look/theme';
import { withUnitsKept } from './withUnitsKept';

const keep = (child) => (typeof child === 'string' ? withUnitsKept(child) : child);

/** `variant` is a key of the theme's typography; `tone` replaces its colour. A figure keeps its unit. */
export function Text({ variant = 'body', tone, style, children, ...props }) {
  return (
    <NativeText style={[variants[variant], tones[tone], style]} {...props}>
      {Array.isArray(children) ? Children.map(children, keep) : keep(children)}
    </NativeText>
  );
}

const variants = StyleSheet.create(typography);

const tones = StyleSheet.create({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  action: { color: colors.action },
  error: { color: colors.error },
  notice: { color: colors.notice },
  noticeGround: { color: colors.noticeGround },
  surface: { color: colors.surface },
  headerMuted: { color: colors.headerMuted },
});
