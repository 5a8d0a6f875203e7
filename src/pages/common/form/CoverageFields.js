import { View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { controlStyles } from '../../../components/fields/controlStyles';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Segmented } from '../../../components/fields/Segmented';
import { Select, optionsOf } from '../../../components/Select/Select';
import { Text } from '../../../components/text/Text';
import { readNumber } from '../../../utils/fields/readFields';
import { COVERAGE_BASES, coverageUnitsFor } from '../../../utils/mix/coverage';
import { describeConvertedCoverage } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { NumberField } from './NumberField';
import { useFormValue, useRecipe } from './RecipeContext';

/** Coverage as a data sheet prints it. `emptyHint` shows until there is one to convert. */
export function CoverageFields({ emptyHint }) {
  const { setField, idPrefix } = useRecipe();
  const unit = useFormValue('unit');
  const coverageUnit = useFormValue('coverageUnit');
  const basis = useFormValue('coverageBasis');
  const { value } = readNumber('coveragePerCoat', useFormValue('coveragePerCoat'), decimalMark);
  const converted =
    value && describeConvertedCoverage({ coveragePerCoat: value, coverageUnit, unit }, decimalMark);

  return (
    <>
      <FieldRow hint={converted ? strings.form.converted(converted) : emptyHint}>
        <NumberField field="coveragePerCoat" id="coverage" />
        <Select
          testID={`${idPrefix}-coverage-unit`}
          label={strings.fields.coverageUnit}
          options={optionsOf(coverageUnitsFor(unit))}
          value={coverageUnit}
          onChange={(picked) => setField('coverageUnit', picked)}
        />
      </FieldRow>
      <View style={controlStyles.field}>
        <Text variant="label">{strings.fields.coverageBasis}</Text>
        <Segmented
          label={strings.fields.coverageBasis}
          options={COVERAGE_BASES.map((each) => ({
            value: each,
            label: strings.coverageBases[each],
            testID: `${idPrefix}-coverage-${each}`,
          }))}
          value={basis}
          onChange={(picked) => setField('coverageBasis', picked)}
        />
        <Text variant="small">{strings.form.basisHint[basis]}</Text>
      </View>
    </>
  );
}
