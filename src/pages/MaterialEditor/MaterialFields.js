import { memo } from 'react';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { FieldRow } from '../../components/fields/FieldRow';
import { NEW_MATERIAL } from '../../utils/forms/recipeForm';
import { strings } from '../../utils/words/strings';
import { BasisQuestion } from '../common/form/BasisQuestion';
import { Choice } from '../common/form/Choice';
import { CoverageField } from '../common/form/CoverageField';
import { Field, Fields } from '../common/form/Field';
import { ExtraFields, RatioFields } from '../common/form/RatioFields';
import { UnitChoice } from '../common/form/UnitChoice';

const { groups, optional, wasteHint, kitHint } = strings.editor;
const DEFAULTS = ['defaultCoats', 'defaultWastePct'];
const selectValues = ({ values }) => values;

/** In the order of a data sheet. */
export const MaterialFields = memo(function MaterialFields() {
  return (
    <>
      <Field name="name" autoCorrect={false} />
      <FieldGroup title={groups.ratio}>
        <FieldRow>
          <UnitChoice blank={NEW_MATERIAL} labelled />
          <Choice name="decimals" labelled />
        </FieldRow>
        <RatioFields />
      </FieldGroup>
      <FieldGroup title={groups.extras} note={optional}>
        <ExtraFields />
        <Field name="additiveName" />
      </FieldGroup>
      <FieldGroup title={groups.area} note={optional}>
        <CoverageField />
        <BasisQuestion selectValues={selectValues} always />
        <Fields names={DEFAULTS} hint={wasteHint} />
      </FieldGroup>
      <FieldGroup title={groups.more} note={optional}>
        <Field name="kitSize" hint={kitHint} />
        <Field name="notes" />
      </FieldGroup>
    </>
  );
});
