import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../utils/look/theme';

/** `variant` is a key of the theme's typography; `tone` replaces its colour. */
export function Text({ variant = 'body', tone, style, ...props }) {
  return <NativeText style={[variants[variant], tones[tone], style]} {...props} />;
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
