import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { FieldRow } from '../../components/fields/FieldRow';
import { Select } from '../../components/Select/Select';
import { pickMaterial, useCalculator } from '../../stores/calculator';
import { useMaterials } from '../../stores/materials';
import { loadMaterials } from '../../stores/startup';
import { CUSTOM } from '../../utils/fields/recipeForm';
import { sortByName } from '../../utils/materials/materialNames';
import { strings } from '../../utils/words/strings';
import { RetryButton } from '../common/page/RetryButton';

const NONE = [];
const optionFor = ({ id, name }) => ({ value: id ?? 'custom', label: name });

export function MaterialPicker() {
  const navigation = useNavigation();
  const { status, rows, unreadable } = useMaterials();
  const material = useCalculator((state) => state.material);
  // The first frame needs only the chosen material, however many there are.
  const listed = useDeferredValue(rows, NONE);
  const missing =
    material === CUSTOM || listed.some(({ id }) => id === material.id) ? null : material;
  const options = useMemo(
    () => [CUSTOM, ...sortByName(listed), ...(missing ? [missing] : [])].map(optionFor),
    [listed, missing],
  );

  return (
    <>
      {status === 'failed' && (
        <Notice text={strings.calculator.materialsFailed}>
          <RetryButton variant="plain" onRetry={loadMaterials} />
        </Notice>
      )}
      {unreadable > 0 && <Notice text={strings.materials.unreadable(unreadable)} />}
      <FieldRow>
        <Select
          testID="material-picker"
          label={strings.calculator.material}
          hideLabel
          options={options}
          value={optionFor(material).value}
          onChange={(id) => id !== optionFor(material).value && pickMaterial(id)}
        />
        {status === 'ready' && rows.length === 0 && (
          <View style={styles.link}>
            <Button
              testID="materials-link"
              variant="plain"
              icon="add"
              label={strings.calculator.addMaterial}
              onPress={() => navigation.navigate('Materials')}
            />
          </View>
        )}
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%', justifyContent: 'center' } });
