import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, colors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { IconButton } from '../buttons/IconButton';
import { OnDark } from '../buttons/OnDark';
import { Text } from '../text/Text';
import { useMargins } from './useMargins';

/** The dark band from edge to edge. Without a `title` it is only the status bar's ground. */
export function Header({ title, onBack, action }) {
  const { top } = useSafeAreaInsets();
  const { sides } = useMargins();
  return (
    <View testID="header" style={[styles.band, sides, { paddingTop: top }]}>
      {title && (
        <View style={styles.row}>
          <OnDark value>
            {onBack && (
              <IconButton testID="back" icon="back" label={strings.actions.back} onPress={onBack} />
            )}
            <Text
              role="heading"
              variant="title"
              tone="surface"
              style={[styles.title, !onBack && styles.indented]}
            >
              {title}
            </Text>
            {action}
          </OnDark>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.header },
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  indented: { marginLeft: space.m },
});
