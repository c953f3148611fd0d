const MOST_STEPS = 100;

/** Edits of the store's { plan, unread }, with undo and redo. Steps share structure, so they are small. */
export function createUndoHistory(store, onEdit) {
  let past = [];
  let future = [];
  let typingAt = null;

  const current = () => {
    const { plan, unread } = store.getState();
    return { plan, unread };
  };

  function show(draft, lastStep) {
    store.setState({ ...draft, canUndo: past.length > 0, lastStep });
    onEdit();
  }

  function travel(from, to, undone) {
    const step = from.pop();
    if (!step) return null;
    to.push({ ...step, draft: current() });
    typingAt = null;
    show(step.draft, { label: step.label, undone });
    return step.path;
  }

  return {
    /** `label` announces the edit, and `path` is where it was made. Typing in one field is one step. */
    edit(change, { label, path, isTyping }) {
      if (!isTyping || typingAt !== path)
        past = [...past.slice(1 - MOST_STEPS), { draft: current(), label, path }];
      typingAt = isTyping ? path : null;
      future = [];
      show(change, label ? { label, undone: false } : null);
    },
    /** These give the path of the step. */
    undo: () => travel(past, future, true),
    redo: () => travel(future, past, false),
    /** Starts again from a plan that came from elsewhere. */
    restart(draft) {
      [past, future, typingAt] = [[], [], null];
      store.setState({ ...draft, canUndo: false, lastStep: null });
    },
  };
}
