import { RECIPE_FIELDS } from '../fields/fields';
import { isValid } from '../fields/kinds';
import { EXTRAS, allParts, hasExtra } from '../mix/recipe';
import { MAX_TYPED_DECIMALS, exact, formatNumber, shortDigits } from '../numbers/decimal';
import { parseNumber } from '../numbers/parseNumber';
import { briefName, describeMeasure } from '../words/describe';
import { strings } from '../words/strings';
import { checkCoverage } from './coverageCheck';
import { refuse } from './readValue';

// What a recipe's field means beside the others. Each check is given the field's own Reading, and
// `{ form, values, mark }` with the values of the fields before it. It may return another Reading.

const baseParts = (reading, { form }) =>
  form.baseParts === null && {
    ...reading,
    obstacle: strings.obstacle.enterRatio(describeMeasure(form.unit)),
  };

/** 200 % at 2 : 1 is 6 parts. Null if that is not a number of parts that could be typed. */
function inParts(name, percent, values) {
  if (!(percent > 100) || values.baseParts === null || values.hardenerParts === null) return null;
  const parts = allParts(values).mul(exact(percent)).div(100);
  const typed = Number(shortDigits(parts, MAX_TYPED_DECIMALS));
  return isValid(RECIPE_FIELDS[EXTRAS[name].parts], typed) && parts.equals(exact(typed))
    ? typed
    : null;
}

function extraChecks(name) {
  const fields = EXTRAS[name];
  // A field that the user empties is "", and means 0. It is null only where the app has emptied it
  // for a new unit or measure, and then has to be typed again.
  const retype = (measure, { form }) =>
    form[fields[measure]] === null && refuse(strings.errors.retype(measure));

  function offerParts(reading, { form, values, mark }) {
    const parts =
      reading.error && inParts(name, parseNumber(form[fields['%']], mark).value, values);
    if (!parts) return null;
    const text = formatNumber(parts, mark);
    const label = strings.form.use(strings.describe.quantity(text, 'parts'));
    const changes = { [fields.measure]: 'parts', [fields.parts]: text };
    return { ...reading, answers: [{ label, id: 'use-parts', changes }] };
  }

  function counted({ value }, { values }) {
    if (values.coveragePerCoat === null) return { value: null };
    const isOpen = value === null && hasExtra(name, values);
    return isOpen && { value, obstacle: strings.obstacle.counted(briefName(name, values)) };
  }

  return {
    [fields.counted]: counted,
    [fields['%']]: (reading, context) => retype('%', context) || offerParts(reading, context),
    [fields.parts]: (reading, context) => retype('parts', context),
  };
}

export const RECIPE_CHECKS = {
  baseParts,
  ...extraChecks('thinner'),
  ...extraChecks('additive'),
  coveragePerCoat: checkCoverage,
};
