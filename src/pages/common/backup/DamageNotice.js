import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { COLLECTION_STORES, dismissDamage } from '../../../stores/damageNotice';
import { strings } from '../../../utils/words/strings';

const countToShow = ({ newDamage, unreadable }) => (newDamage.length > 0 ? unreadable : 0);

/** Says how many 'materials' or 'records' could not be loaded, until that is dismissed. */
export function DamageNotice({ name, style }) {
  const count = useStore(COLLECTION_STORES[name], countToShow);
  if (count === 0) return null;
  return (
    <View style={style}>
      <Notice text={strings[name].unreadable(count)}>
        <IconButton
          testID="damage-dismiss"
          icon="close"
          label={strings.actions.dismiss}
          onPress={() => dismissDamage(name)}
        />
      </Notice>
    </View>
  );
}
