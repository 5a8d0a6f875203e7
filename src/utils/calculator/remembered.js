import { INPUT_FIELDS, AMOUNT_FIELDS, RECIPE_FIELDS, RECORD_FIELDS } from '../fields/fields';
import { isValid } from '../fields/kinds';
import { PARAMETER_NAMES } from '../fields/parameters';
import { asMaterial } from '../fields/rowChecks';
import { isEdited } from '../forms/form';
import { CUSTOM } from '../forms/recipeForm';
import { MODE_NAMES } from '../mix/modes';
import { formatNumber } from '../numbers/decimal';
import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { afterLongAway, newCalculation, toOwnCustom, withAmountsOf } from './calculation';
import { blankForm, sampleForm } from './calculatorForm';

const AWAY_MS = 60 * 60 * 1000;

/** An hour backwards counts too, as the clock may have been set back. */
export const isLongAway = (leftAt, now) => !(Math.abs(now - leftAt) < AWAY_MS);

/** What the settings hold of a Calculation. `leftAt` is in milliseconds since 1970. */
export function toSettings({ material, form, ownCustom, notice, job, stale }, mark, leftAt) {
  const chosen = material === CUSTOM ? null : material;
  return {
    lastMaterialId: material.id,
    lastMode: form.mode,
    calculation: { material: chosen, form, ownCustom, notice, job, stale, mark, leftAt },
  };
}

const isText = (value) => typeof value === 'string';

/** "2,125" means another number once the device's decimal mark has changed. */
function withDeviceMark(text, typedMark, mark) {
  if (text === null || typedMark === mark || text.trim() === '') return text;
  const { value } = parseNumber(text, typedMark);
  return value === undefined ? null : formatNumber(value, mark);
}

/** A stored form, with blanks for fields that have been added since; null if it is damaged. */
export function asForm(stored, typedMark, mark) {
  if (!stored?.mode) return null;
  const form = { ...blankForm(CUSTOM, stored.mode, mark), ...stored };
  for (const [name, field] of Object.entries(INPUT_FIELDS)) {
    const isTyped = form[name] === null || isText(form[name]);
    if (field.kind === 'choice' ? !isValid(field, form[name], form) : !isTyped) return null;
    if (field.kind === 'number') form[name] = withDeviceMark(form[name], typedMark, mark);
  }
  return form;
}

const isJob = (job) =>
  ['projectName', 'colorCode'].every((name) => isValid(RECORD_FIELDS[name], job?.[name]));

const isNotice = (notice) =>
  Object.keys(strings.calculator.notices).includes(notice?.reason) &&
  isText(notice.name) &&
  (notice.reason !== 'endedChanges' || Array.isArray(notice.ended));

function asCalculation(stored, mark, now) {
  const form = asForm(stored?.form, stored?.mark, mark);
  if (!form) return null;
  const material = stored.material === null ? CUSTOM : asMaterial(stored.material);
  const ownCustom = asForm(stored.ownCustom, stored.mark, mark);
  if (!material || (material === CUSTOM ? form.kitSize !== null : !ownCustom)) return null;
  const calculation = {
    material,
    form,
    ownCustom,
    notice: isNotice(stored.notice) ? stored.notice : null,
    job: isJob(stored.job) ? stored.job : null,
    stale: PARAMETER_NAMES.filter(
      (name) => Array.isArray(stored.stale) && stored.stale.includes(name),
    ),
  };
  const wasAway = isLongAway(stored.leftAt, now);
  return wasAway ? { ...calculation, ...afterLongAway(calculation, mark) } : calculation;
}

/** The Calculation in the settings. If they have none that is whole, the last material and mode. */
export function fromSettings({ calculation, lastMaterialId, lastMode }, materialsById, mark, now) {
  const mode = MODE_NAMES.includes(lastMode) ? lastMode : INPUT_FIELDS.mode.default;
  return (
    asCalculation(calculation, mark, now) ??
    newCalculation(materialsById.get(lastMaterialId) ?? CUSTOM, mode, mark)
  );
}

const isSample = (form, mark) =>
  form.hasSampleRatio && !isEdited(RECIPE_FIELDS, form, sampleForm(form.mode, mark));

/**
 * Carries on with a calculation that was `begun` before the stored one could be read. Custom's
 * stored recipe takes the sample's place, or is kept aside if another has been typed.
 */
export function carryOn(stored, begun, mark) {
  const { material, form, notice, job, stale } = begun;
  const own = stored.ownCustom ?? stored.form;
  const ownCustom = isSample(own, mark) ? begun.ownCustom : own;
  if (material !== CUSTOM || !isSample(form, mark)) {
    return { material, form, ownCustom, notice, job, stale };
  }
  const next = toOwnCustom({ form, ownCustom: own });
  const { coats, wastePct } = form;
  return {
    ...next,
    form: withAmountsOf(AMOUNT_FIELDS, form, { ...next.form, coats, wastePct }, form.given),
  };
}
