import { RECORD_FIELDS } from '../fields/fields';
import { pickFields } from '../fields/kinds';
import { toFigures } from '../mix/figures';
import { byAmount, calculateMix } from '../mix/mix';

/**
 * @typedef {object} WorkRecord Also holds the five amounts, unrounded, under their own names.
 * @property {string} id
 * @property {string} projectName
 * @property {string} colorCode
 * @property {string} notes
 * @property {?string} materialId
 * @property {string} materialName
 * @property {'total'|'base'|'area'} mode
 * @property {object} inputs The values of INPUT_FIELDS.
 * @property {Object<string, Figure>} figures The digits the calculator showed. Never recomputed.
 * @property {string} unit
 * @property {string} createdAt
 * @property {string} updatedAt
 */

export const recordText = (record) => pickFields(RECORD_FIELDS, record);

export function createRecord({ id, now, text, materialName, inputs }) {
  const mix = calculateMix(inputs);
  return {
    id,
    ...recordText(text),
    materialId: inputs.materialId,
    materialName,
    mode: inputs.mode,
    inputs,
    ...byAmount((name) => mix[name].valueOf()),
    figures: toFigures(mix, inputs),
    unit: inputs.unit,
    createdAt: now,
    updatedAt: now,
  };
}
