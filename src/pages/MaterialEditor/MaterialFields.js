import { memo } from 'react';
import { decimalMark } from '../../api/locale';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { FieldRow } from '../../components/fields/FieldRow';
import { describeConvertedCoverage, describeMeasure } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { Choice } from '../common/form/Choice';
import { CoverageQuestion } from '../common/form/CoverageQuestion';
import { Field, FieldInput, Fields } from '../common/form/Field';
import { useFormState, useFormValue } from '../common/form/FormContext';
import { InputWithUnit } from '../common/form/InputWithUnit';
import { ExtraFields, RatioFields } from '../common/form/RatioFields';
import { UnitChoice } from '../common/form/UnitChoice';
import { KitQuestion } from './KitQuestion';
import { Preview } from './Preview';

const { groups, optional, atThickness, areaHint } = strings.editor;
const selectValues = ({ values }) => values;

function Recipe() {
  return (
    <FieldGroup title={groups.ratio(describeMeasure(useFormValue('unit')))}>
      <FieldRow>
        <UnitChoice labelled />
        <Choice name="decimals" labelled />
      </FieldRow>
      <RatioFields />
      <ExtraFields hint={strings.form.extrasHint} />
      <Fields names={['additiveName', 'kitSize']} hint={strings.editor.kitHint}>
        <FieldInput name="additiveName" />
        <InputWithUnit
          name="kitSize"
          unit="kitUnit"
          shownLabel={optional(strings.fields.kitSize)}
        />
      </Fields>
      <KitQuestion />
      <Preview />
    </FieldGroup>
  );
}

const selectCoverageHint = ({ values }) =>
  values.coveragePerCoat === null
    ? strings.form.coverageHint
    : `${strings.form.coverageHint}\n${strings.form.converted(describeConvertedCoverage(values, decimalMark))}`;

function Coverage() {
  return (
    <FieldGroup title={groups.area}>
      <Fields
        names={['coveragePerCoat', 'coverageThickness']}
        hint={useFormState(selectCoverageHint)}
      >
        <InputWithUnit name="coveragePerCoat" unit="coverageUnit" width={160} />
        <InputWithUnit
          name="coverageThickness"
          unit="thicknessUnit"
          label={atThickness}
          shownLabel={optional(atThickness)}
          width={160}
        />
      </Fields>
      <CoverageQuestion selectRecipe={selectValues} />
      <Fields names={['defaultCoats', 'defaultWastePct']} hint={areaHint} />
    </FieldGroup>
  );
}

/** In the order of a data sheet. */
export const MaterialFields = memo(function MaterialFields() {
  return (
    <>
      <Field name="name" autoCorrect={false} />
      <Recipe />
      <Coverage />
      <Field name="notes" />
    </>
  );
});
