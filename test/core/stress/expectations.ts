import uniqueId from 'lodash/uniqueId';
import {confirmSaved} from '../../../src/core/persistence/confirmSaved';

/** A later edit has a higher number. */
export const createEditNumber = () => Number(uniqueId());

/** The text that an edit writes into its record. */
export const formatEditLabel = editNumber => `Edit ${editNumber}`;

export function readEditNumber(record) {
  return Number(/Edit (\d+)/.exec(JSON.stringify(record))?.[1] ?? 0);
}

function findRecord(state, key) {
  const [sliceName, id] = key.split('/');
  // A saved draft continues as its move.
  const savedMove = sliceName === 'moveDrafts' ? state.moves[id] : undefined;
  return state[sliceName][id] ?? savedMove;
}

/** What the app has reported as saved. A `key` is `<slice>/<id>`. */
export function createExpectations() {
  const dispatchedEdits = new Map();
  const confirmedEdits = new Map();
  const deletedKeys = new Set();

  return {
    /** Videos that were filmed or imported, and that no edit has given up. */
    videoPaths: new Set(),
    addConfirmedEdit: (key, editNumber) => confirmedEdits.set(key, editNumber),
    addConfirmedDeletion: key => deletedKeys.add(key),
    /** Expects a dispatched edit once it is written, unless it was superseded. */
    async confirmEdit(store, key, editNumber) {
      dispatchedEdits.set(key, editNumber);
      await store.dispatch(confirmSaved());
      if (dispatchedEdits.get(key) === editNumber) {
        confirmedEdits.set(key, editNumber);
      }
    },
    removeEdits(key) {
      dispatchedEdits.delete(key);
      confirmedEdits.delete(key);
    },
    findLostEdits: state =>
      [...confirmedEdits].filter(([key, editNumber]) => {
        const record = findRecord(state, key);
        return !record || readEditNumber(record) < editNumber;
      }),
    findLostDeletions: state =>
      [...deletedKeys].filter(key => findRecord(state, key)),
  };
}
