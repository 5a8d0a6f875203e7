import { StyleSheet, View } from 'react-native';
import { fonts } from '../../utils/look/fonts';
import { SLIM_REACH, TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { controlStyles } from '../fields/controlStyles';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

// How a closed picker can look. Each is a `face` for PickerField, and wraps a long name.

const faceOf = ({ box, variant = 'button', tone = 'action', textStyle, iconSize = 20 }) => {
  const isLight = tone === 'surface' || tone === 'noticeGround';
  const ring = isLight ? styles.lightRing : controlStyles.focused;
  return function Face({ text, highlighted }) {
    return (
      <View aria-hidden style={[styles.face, box, highlighted && ring]}>
        <Text variant={variant} tone={tone} style={[styles.text, textStyle]}>
          {text}
        </Text>
        <Icon name="open" tone={tone === 'ink' ? 'action' : tone} size={iconSize} />
      </View>
    );
  };
};

const styles = StyleSheet.create({
  // Use it only in a parent of a set width: Yoga grows a view to all that its parent could take.
  wide: { flexGrow: 1 },
  face: {
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: space.m,
    paddingRight: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
  title: { justifyContent: 'flex-start', gap: space.xs, paddingVertical: 2 },
  slim: { justifyContent: 'flex-start', paddingTop: 0, paddingBottom: SLIM_REACH },
  tinted: { backgroundColor: colors.tint },
  link: { justifyContent: 'center', paddingLeft: space.s, paddingRight: space.xs },
  // The border is the header's own colour, so that the box looks smaller than its target.
  onHeader: {
    paddingVertical: 0,
    paddingLeft: 10,
    paddingRight: space.xs,
    borderWidth: space.xs,
    borderColor: colors.header,
    borderRadius: radius.card,
    backgroundColor: colors.headerControl,
  },
  lightRing: { boxShadow: `inset 0 0 0 2px ${colors.surface}` },
  marked: { backgroundColor: colors.noticeGround },
  markedEdge: { borderWidth: 1, borderColor: colors.notice },
  underlined: { textDecorationLine: 'underline' },
  unit: {
    justifyContent: 'center',
    gap: 0,
    paddingLeft: space.s,
    paddingRight: space.xs,
    borderRadius: 0,
    borderTopRightRadius: radius.control - 1,
    borderBottomRightRadius: radius.control - 1,
  },
});

/** Like a text field. */
export const BoxFace = faceOf({
  box: [controlStyles.box, styles.wide],
  variant: 'input',
  tone: 'ink',
  iconSize: 24,
});

const slimFace = (tone, style) =>
  faceOf({
    box: styles.slim,
    variant: 'label',
    tone,
    textStyle: [fonts.bold, style],
    iconSize: 18,
  });

/** For the dark header. The `slim` ones are small and low, for when height is short. */
export const HEADER_FACES = {
  full: {
    title: faceOf({ box: styles.title, variant: 'title', tone: 'surface', iconSize: 26 }),
    smallTitle: faceOf({
      box: styles.title,
      variant: 'label',
      tone: 'surface',
      textStyle: fonts.bold,
      iconSize: 26,
    }),
    unit: faceOf({ box: styles.onHeader, tone: 'surface' }),
    markedUnit: faceOf({
      box: [styles.onHeader, styles.marked],
      tone: 'notice',
      textStyle: fonts.bold,
    }),
  },
  slim: {
    smallTitle: slimFace('surface'),
    unit: slimFace('surface'),
    markedUnit: slimFace('noticeGround', styles.underlined),
  },
};

/** The end of a text field, inside its border. */
export const UnitFace = faceOf({ box: [styles.tinted, styles.unit] });

export const TintFace = faceOf({ box: [styles.tinted, styles.wide], textStyle: fonts.bold });

/** A TintFace whose value is changed for today. */
export const MarkedFace = faceOf({
  box: [styles.marked, styles.markedEdge, styles.wide],
  tone: 'notice',
  textStyle: fonts.bold,
});

/** Like a button of the `link` variant. */
export const LinkFace = faceOf({ box: styles.link, variant: 'label' });
