import { readFields } from '../fields/readFields';
import { CUSTOM, RATIO_FIELDS, choicesOf, recipeForm } from '../fields/recipeForm';

/**
 * @typedef {object} Material A preset. Its recipe fields are those of a CalculationInput.
 * @property {string} id
 * @property {string} name
 * @property {number} defaultCoats
 * @property {number} defaultWastePct
 * @property {string} notes
 * @property {string} createdAt
 * @property {string} updatedAt
 */

const FIELDS = [
  'name',
  ...RATIO_FIELDS,
  'additiveName',
  'coveragePerCoat',
  'coats',
  'wastePct',
  'materialNotes',
];

/** It has no ratio, so that none is ever saved by oversight. */
export const NEW_MATERIAL = {
  ...CUSTOM,
  name: null,
  baseParts: null,
  hardenerParts: null,
  notes: '',
};

export const materialForm = (material, mark) => ({
  ...recipeForm(material, mark),
  name: material.name,
  materialNotes: material.notes,
});

export function readMaterialForm(form, mark) {
  const { values, obstacle } = readFields(form, FIELDS, mark, ['coveragePerCoat']);
  const { coats, wastePct, materialNotes, additiveName, ...sameNamed } = values;
  return {
    obstacle,
    values: {
      ...sameNamed,
      ...choicesOf(form),
      additiveName: additiveName || null,
      defaultCoats: coats,
      defaultWastePct: wastePct,
      notes: materialNotes,
    },
  };
}
