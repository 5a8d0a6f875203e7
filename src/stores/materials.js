import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { newId } from '../api/ids';
import { storage } from '../api/storage';
import { mergeEdit } from '../utils/materials/materialEdit';
import { copyName, nameIsTaken, sortByName } from '../utils/materials/materialNames';
import { Refusal } from '../utils/Refusal';
import { attempt, clearToast } from './toasts';

/**
 * `status` is 'loading', 'ready' or 'failed'. `inNameOrder()` sorts the `rows` when first asked, so
 * the start need not. `saved` is a new `{ id }` after each save. api/storage/scan.js describes what
 * is said of damage.
 */
export const useMaterials = create(() => ({
  status: 'loading',
  rows: [],
  inNameOrder: () => [],
  byId: new Map(),
  unreadable: 0,
  unreadableIds: [],
  newDamage: [],
  saved: null,
}));

/** Whether a material is known to be gone, as opposed to unreadable or not loaded. */
export const isDeleted = ({ status, byId, unreadableIds }, id) =>
  status === 'ready' &&
  id !== null &&
  !byId.has(id) &&
  !unreadableIds.some((start) => id.startsWith(start));

export function showMaterials(stored, savedId) {
  const byId = new Map(stored.rows.map((material) => [material.id, material]));
  let sorted;
  clearToast('loadMaterials');
  useMaterials.setState({
    ...stored,
    inNameOrder: () => (sorted ??= sortByName(stored.rows)),
    status: 'ready',
    byId,
    saved: savedId ? { id: savedId } : null,
  });
}

/** Makes a change against what is stored, then shows all that is stored. */
const change = (action, savedId, work) =>
  attempt(action, async () => {
    const stored = await storage.transaction(async (transaction) => {
      await work(transaction, (await transaction.getAll('materials')).rows);
      return transaction.getAll('materials');
    });
    showMaterials(stored, savedId);
  });

const withId = (materials, id) => materials.find((material) => material.id === id);

/**
 * Saves an editor's `values`, and resolves to whether it did. Given the material as it was `opened`,
 * it stores only what was edited, and refuses, calling `onGone`, if it has been deleted meanwhile.
 */
export const saveMaterial = (id, values, { opened, onGone } = {}) =>
  change('saveMaterial', id, ({ put }, materials) => {
    const stored = withId(materials, id);
    if (opened && !stored) {
      onGone();
      throw new Refusal('materialGone');
    }
    const row = opened ? mergeEdit(opened, values, stored) : { ...stored, ...values };
    if (nameIsTaken(materials, id)(row.name)) throw new Refusal('nameTaken');
    if (shallow(row, stored)) return undefined;
    const now = new Date().toISOString();
    return put('materials', { id, createdAt: now, ...row, updatedAt: now });
  });

/** Resolves to the copy's id, or to null if it could not be made. */
export async function duplicateMaterial(original) {
  const id = newId();
  const saved = await change('duplicateMaterial', id, ({ put }, materials) => {
    const now = new Date().toISOString();
    const source = withId(materials, original.id) ?? original;
    const name = copyName(source.name, materials);
    return put('materials', { ...source, id, name, createdAt: now, updatedAt: now });
  });
  return saved ? id : null;
}

export const deleteMaterial = (id) =>
  change('deleteMaterial', null, ({ remove }) => remove('materials', id));
