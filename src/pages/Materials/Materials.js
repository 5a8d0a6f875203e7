import { useCallback, useMemo } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { SearchField } from '../../components/fields/SearchField';
import { useConfirm } from '../../components/sheets/useConfirm';
import { pickMaterial } from '../../stores/calculator';
import { deleteMaterial, duplicateMaterial, useMaterials } from '../../stores/materials';
import { openData } from '../../stores/startup';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { RestoreButton } from '../common/backup/RestoreButton';
import { StoredList } from '../common/list/StoredList';
import { Page } from '../common/page/Page';
import { MaterialRow, ROW_HEIGHT } from './MaterialRow';
import { useMaterialSearch } from './useMaterialSearch';

const words = strings.materials;

export function Materials({ navigation }) {
  const state = useMaterials();
  const { query, setQuery, matches } = useMaterialSearch(state);
  const [dialog, ask] = useConfirm();

  const add = () => navigation.navigate('MaterialEditor');
  const edit = useCallback(({ id }) => navigation.navigate('MaterialEditor', { id }), [navigation]);
  const [duplicate] = useSinglePress(
    useCallback(
      async (material) => {
        const id = await duplicateMaterial(material);
        // The user may have moved on during a slow save.
        if (id && navigation.isFocused()) edit({ id });
      },
      [edit, navigation],
    ),
  );
  const actions = useMemo(
    () => ({
      use({ id }) {
        pickMaterial(id);
        navigation.navigate('Calculator');
      },
      edit,
      duplicate,
      delete: ({ id, name }) => ask(words.confirmDelete(isolate(name)), () => deleteMaterial(id)),
    }),
    [ask, duplicate, edit, navigation],
  );

  return (
    <Page
      title={words.title}
      action={<IconButton testID="material-add" icon="add" label={words.add} onPress={add} />}
    >
      <StoredList
        name="materials"
        status={state.status}
        isEmpty={state.rows.length === 0}
        onRetry={openData}
        emptyAction={
          <>
            <Button variant="primary" icon="add" label={words.add} onPress={add} />
            <RestoreButton />
          </>
        }
        searchField={
          <SearchField
            testID="materials-search"
            label={words.search}
            value={query}
            onChangeText={setQuery}
          />
        }
        matches={matches}
        filter={query}
        saved={state.saved}
        renderRow={(material, place) => (
          <MaterialRow material={material} actions={actions} {...place} />
        )}
        rowHeight={ROW_HEIGHT}
      />
      {dialog}
    </Page>
  );
}
