import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { fieldLabel } from '../../../utils/words/describe';

/**
 * The one way to bind a field: by its name, inside a form. The value is
 * `{ fields, store, change, idPrefix }`, where `fields` is the form's table, `change(changes)`
 * edits it, and the store holds its `form`, their `readings`, and whether it is `locked`. The
 * calculator's also has `isMarked(state, name)` and `selectUnits(state)`.
 */
export const FormContext = createContext(null);

export const useForm = () => useContext(FormContext);

/** Each part subscribes to just what it shows, so that a keystroke renders no other. */
export const useFormState = (select) => useStore(useForm().store, select);

export const useFormValue = (name) => useFormState(({ form }) => form[name]);

const kebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

export const testIDOf = ({ fields, idPrefix }, name) =>
  `${idPrefix}-${fields[name].id ?? kebabCase(name)}`;

/** How a field points a screen reader to its message. */
export const messageIdOf = ({ idPrefix }, name) => `${idPrefix}-${name}-message`;

export const useFieldLabel = (name) => useFormState(({ form }) => fieldLabel(name, form));
