import { RECIPE_FIELDS } from '../fields/fields';
import { isValid } from '../fields/kinds';
import { MAX_TYPED_DECIMALS } from '../fields/limits';
import { coverageUnitsFor, isUsualCoverage } from '../mix/coverage';
import { EXTRAS, allParts, lacksBasis } from '../mix/recipe';
import { exact, formatNumber, shortDigits } from '../numbers/decimal';
import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { ask, refuse } from './readValue';

// What a recipe's field means beside the others. Each check is given the field's own Reading, and
// `{ form, values, mark }` with the values of the fields before it. It may return another Reading.

/** What a form remembers of the coverage that its user has vouched for. */
export const coverageKey = (figure, unit) => `${figure} ${unit}`;

function coveragePerCoat({ value }, { form, values, mark }) {
  if (value === null || form.confirmedCoverage === coverageKey(value, form.coverageUnit)) return;
  if (isUsualCoverage({ ...values, coveragePerCoat: value })) return;
  const figure = formatNumber(value, mark);
  const answers = coverageUnitsFor(form.unit).map((coverageUnit) => ({
    label: coverageUnit,
    spokenLabel: `${figure} ${coverageUnit}`,
    id: 'choice',
    changes: { coverageUnit, confirmedCoverage: coverageKey(value, coverageUnit) },
  }));
  return ask(strings.errors.unlikelyCoverage(`${figure} ${form.coverageUnit}`), answers);
}

const coverageBasis = ({ value }, { values }) =>
  lacksBasis({ ...values, coverageBasis: value }) && { value: null, asks: true };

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
  // Only a change of measure leaves it unfilled, and that must not pass for 0.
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

  return {
    [fields['%']]: (reading, context) => retype('%', context) || offerParts(reading, context),
    [fields.parts]: (reading, context) => retype('parts', context),
  };
}

export const RECIPE_CHECKS = {
  ...extraChecks('thinner'),
  ...extraChecks('additive'),
  coveragePerCoat,
  coverageBasis,
};
