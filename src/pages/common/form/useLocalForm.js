import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { decimalMark } from '../../../api/locale';
import { isEdited, readForm } from '../../../utils/forms/form';
import { typedField } from '../../../utils/forms/recipeForm';

function createForm({ fields, start, form = start, idPrefix, read, apply }) {
  const stateFor = (form) => ({
    form,
    ...(read ? read(form) : readForm(fields, form, decimalMark)),
  });
  const store = createStore(() => ({ ...stateFor(form), start, locked: false }));
  return {
    fields,
    idPrefix,
    store,

    change(changes) {
      const { form, locked, lastTyped } = store.getState();
      if (locked) return;
      const next = apply ? apply(form, changes, lastTyped) : { ...form, ...changes };
      store.setState({ ...stateFor(next), lastTyped: typedField(changes) });
    },

    /** Starts afresh from `form`, as after a save. */
    restart: (form) => store.setState({ ...stateFor(form), start: form }),

    /** Locks the form while `save(values)` runs, as nothing typed meanwhile would be in it. */
    async submit(save) {
      if (store.getState().locked) return false;
      store.setState({ locked: true });
      try {
        return await save(store.getState().values);
      } finally {
        store.setState({ locked: false });
      }
    },
  };
}

/**
 * A form that lives as long as its page. `setUp()` gives its table of `fields`, the form to `start`
 * with and an `idPrefix`; a `form` if it opens already edited; and, if it has rules of its own, how
 * to `read` it and `apply` changes.
 * Returns the `binding` for FormContext, and what a Save button needs to know.
 */
export function useLocalForm(setUp) {
  const [binding] = useState(() => createForm(setUp()));
  const { fields, store } = binding;
  return {
    binding,
    obstacle: useStore(store, (state) => state.obstacle),
    edited: useStore(store, ({ form, start }) => isEdited(fields, form, start)),
    locked: useStore(store, (state) => state.locked),
  };
}
