import { create } from 'zustand';
import { newId } from '../api/ids';
import { storage } from '../api/storage';
import { copyName, nameIsTaken } from '../utils/materials/materialNames';
import { Refusal } from '../utils/Refusal';
import { attempt } from './toasts';

/** `status` is 'loading', 'ready' or 'failed'. `rows` are in no order. */
export const useMaterials = create(() => ({
  status: 'loading',
  rows: [],
  byId: new Map(),
  unreadable: 0,
}));

export function showMaterials({ rows, unreadable }) {
  const byId = new Map(rows.map((material) => [material.id, material]));
  useMaterials.setState({ status: 'ready', rows, byId, unreadable });
}

/** Makes a change against what is stored, then shows all that is stored. */
const change = (action, work) =>
  attempt(action, async () => {
    const stored = await storage.transaction(async (transaction) => {
      await work(transaction, (await transaction.getAll('materials')).rows);
      return transaction.getAll('materials');
    });
    showMaterials(stored);
  });

/** Adds or updates a material. Resolves to whether it was saved. */
export const saveMaterial = (id, values) =>
  change('saveMaterial', ({ put }, materials) => {
    if (nameIsTaken(materials, id)(values.name)) throw new Refusal('nameTaken');
    const now = new Date().toISOString();
    const stored = materials.find((material) => material.id === id);
    return put('materials', { id, createdAt: now, ...stored, ...values, updatedAt: now });
  });

/** Resolves to the copy's id, or to null if it could not be made. */
export async function duplicateMaterial(original) {
  const id = newId();
  const saved = await change('duplicateMaterial', ({ put }, materials) => {
    const now = new Date().toISOString();
    const name = copyName(original.name, materials);
    return put('materials', { ...original, id, name, createdAt: now, updatedAt: now });
  });
  return saved ? id : null;
}

export const deleteMaterial = (id) =>
  change('deleteMaterial', ({ remove }) => remove('materials', id));
