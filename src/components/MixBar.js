import { StyleSheet, View } from 'react-native';
import { colors, componentColors, space } from '../utils/look/theme';
import { COMPONENTS } from '../utils/mix/mix';
import { sharesOf } from '../utils/mix/recipe';

/**
 * The recipe's shares in the components' colours, or an empty track while its ratio is not typed.
 * The words beside it say the same, so a screen reader passes over it.
 */
export function MixBar({ recipe }) {
  const shares = recipe.baseParts > 0 && recipe.hardenerParts !== null ? sharesOf(recipe) : null;
  const present = shares ? COMPONENTS.filter((name) => shares[name].gt(0)) : [];
  return (
    <View aria-hidden style={[styles.bar, !shares && styles.empty]}>
      {present.map((name) => (
        <View
          key={name}
          testID={`mix-bar-${name}`}
          style={[
            styles.share,
            { flexGrow: shares[name].valueOf(), backgroundColor: componentColors[name] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: space.s,
    flexDirection: 'row',
    gap: 2,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  empty: { backgroundColor: colors.disabled },
  // A catalyst of 0.5 % would otherwise be too thin to see.
  share: { flexBasis: space.xs },
});
