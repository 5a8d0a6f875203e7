import { INPUT_FIELDS, RECORD_FIELDS } from '../fields/fields';
import { isValid } from '../fields/kinds';
import { asMaterial } from '../fields/rowChecks';
import { SETTING_NAMES } from '../fields/settings';
import { CUSTOM } from '../forms/recipeForm';
import { MODE_NAMES } from '../mix/modes';
import { formatNumber } from '../numbers/decimal';
import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { afterLongAway, newCalculation } from './calculation';
import { blankForm } from './calculatorForm';

const AWAY_MS = 60 * 60 * 1000;

/** Either way, as the clock may have been set back. */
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
    stale: SETTING_NAMES.filter(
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
