import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/**
 * Lets the calculator and the material editor share their fields. The value is
 * `{ store, setField, setUnit, idPrefix }`, where the store holds a `form` and perhaps a `preset`.
 */
export const RecipeContext = createContext(null);

export const useRecipe = () => useContext(RecipeContext);

/** Each field subscribes to its own text, so a keystroke renders no other. */
export const useFormValue = (field) => useStore(useRecipe().store, ({ form }) => form[field]);
