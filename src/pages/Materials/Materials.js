import { useCallback, useMemo } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { useConfirm } from '../../components/sheets/useConfirm';
import { deleteMaterial, duplicateMaterial, useMaterials } from '../../stores/materials';
import { openData } from '../../stores/startup';
import { sortByName } from '../../utils/materials/materialNames';
import { searchMaterials } from '../../utils/search/search';
import { strings } from '../../utils/words/strings';
import { RestoreButton } from '../common/backup/RestoreButton';
import { StoredList } from '../common/list/StoredList';
import { useListSearch } from '../common/list/useListSearch';
import { Page } from '../common/page/Page';
import { MaterialRow } from './MaterialRow';

const words = strings.materials;

export function Materials({ navigation }) {
  const state = useMaterials();
  const sorted = useMemo(() => sortByName(state.rows), [state.rows]);
  const search = useListSearch(sorted, searchMaterials);
  const [dialog, ask] = useConfirm();

  const add = () => navigation.navigate('MaterialEditor');
  const edit = useCallback(({ id }) => navigation.navigate('MaterialEditor', { id }), [navigation]);
  const [duplicate] = useSinglePress(
    useCallback(
      async (material) => {
        // The second half of a double tap can land while the editor is still sliding in.
        if (!navigation.isFocused()) return;
        const id = await duplicateMaterial(material);
        if (id) edit({ id });
      },
      [edit, navigation],
    ),
  );
  const remove = useCallback(
    ({ id, name }) => ask(words.confirmDelete(name), () => deleteMaterial(id)),
    [ask],
  );
  const renderItem = useCallback(
    ({ item }) => (
      <MaterialRow material={item} onEdit={edit} onDuplicate={duplicate} onDelete={remove} />
    ),
    [edit, duplicate, remove],
  );

  return (
    <Page
      title={words.title}
      action={<IconButton testID="material-add" icon="add" label={words.add} onPress={add} />}
    >
      <StoredList
        name="materials"
        state={state}
        search={search}
        renderItem={renderItem}
        onRetry={openData}
        emptyAction={
          <>
            <Button variant="primary" icon="add" label={words.add} onPress={add} />
            <RestoreButton />
          </>
        }
      />
      {dialog}
    </Page>
  );
}
