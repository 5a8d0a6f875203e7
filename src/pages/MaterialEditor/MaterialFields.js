import { memo } from 'react';
import { FieldRow } from '../../components/fields/FieldRow';
import { TextField } from '../../components/fields/TextField';
import { readText } from '../../utils/fields/readFields';
import { strings } from '../../utils/words/strings';
import { CoverageFields } from '../common/form/CoverageFields';
import { NumberField } from '../common/form/NumberField';
import { RatioFields } from '../common/form/RatioFields';
import { useFormValue, useRecipe } from '../common/form/RecipeContext';
import { UnitFields } from '../common/form/UnitFields';

function WordsField({ field, error, ...props }) {
  const { setField } = useRecipe();
  const text = useFormValue(field);
  return (
    <TextField
      label={strings.fields[field]}
      value={text}
      error={readText(field, text).error ?? error}
      onChangeText={(typed) => setField(field, typed)}
      {...props}
    />
  );
}

export const MaterialFields = memo(function MaterialFields({ nameTaken }) {
  return (
    <>
      <WordsField
        field="name"
        testID="material-name"
        autoCorrect={false}
        error={nameTaken ? strings.errors.nameTaken : undefined}
      />
      <UnitFields />
      <RatioFields />
      <WordsField field="additiveName" testID="material-additive-name" />
      <CoverageFields emptyHint={strings.editor.coverageHint} />
      <FieldRow>
        <NumberField field="coats" id="coats" label={strings.editor.defaultCoats} />
        <NumberField field="wastePct" id="waste" label={strings.editor.defaultWaste} suffix="%" />
      </FieldRow>
      <WordsField field="materialNotes" testID="material-notes" multiline />
    </>
  );
});
