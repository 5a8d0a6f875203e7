import { RECIPE_FIELDS } from '../fields/fields';
import { isValid } from '../fields/kinds';
import { coverageUnitsFor, hasThickness, isUsualCoverage, unitPairsFor } from '../mix/coverage';
import { formatNumber } from '../numbers/decimal';
import { describeThickness } from '../words/describe';
import { strings } from '../words/strings';
import { ask } from './readValue';

/** What a form remembers of the coverage that its user has vouched for. */
export const coverageKey = (recipe) =>
  [recipe.coveragePerCoat, recipe.coverageUnit, describeThickness(recipe, '.')].join(' ').trim();

/** The pairs of units that make both numbers usual, fewest changes first, and then the typed pair. */
function likelyPairs(recipe) {
  const { coverageUnit, thicknessUnit, coverageThickness } = recipe;
  const usual = unitPairsFor(recipe.unit).filter(
    (pair) =>
      isValid(RECIPE_FIELDS.coverageThickness, coverageThickness, pair) &&
      isUsualCoverage({ ...recipe, ...pair }),
  );
  const keepsOne = (pair) =>
    pair.coverageUnit === coverageUnit || pair.thicknessUnit === thicknessUnit;
  return [
    ...usual.filter(keepsOne),
    ...usual.filter((pair) => !keepsOne(pair)),
    { coverageUnit, thicknessUnit },
  ];
}

/** As the pickers name its units: "200 ft²/US gal at 8 mil". */
function quote(recipe, mark) {
  const rate = `${formatNumber(recipe.coveragePerCoat, mark)} ${strings.optionLabel(recipe.coverageUnit)}`;
  return strings.describe.at(rate, describeThickness(recipe, mark));
}

/** A check for recipeChecks.js. It asks for the units of a coverage that is unusual. */
export function checkCoverage({ value }, { form, values, mark }) {
  if (value === null) return null;
  const recipe = { ...values, coveragePerCoat: value };
  if (form.confirmedCoverage === coverageKey(recipe) || isUsualCoverage(recipe)) return null;

  const isPair = hasThickness(recipe);
  const offers = isPair
    ? likelyPairs(recipe)
    : coverageUnitsFor(recipe.unit).map((coverageUnit) => ({ coverageUnit }));
  const answers = offers.map((units) => {
    const meant = { ...recipe, ...units };
    return {
      label: isPair ? quote(meant, mark) : strings.optionLabel(units.coverageUnit),
      spokenLabel: quote(meant, mark),
      id: 'choice',
      changes: { ...units, confirmedCoverage: coverageKey(meant) },
    };
  });
  const question = strings.errors.unlikelyCoverage(quote(recipe, mark), isPair);
  return ask(question, strings.obstacle.coverageUnit, answers);
}
