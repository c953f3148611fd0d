/**
 * Makes `lock(task)`, which keeps other tabs out of the lock of that name until the task ends.
 * Plain HTTP has no Web Locks. There, each tab puts back what it sees another's write run over.
 */
export const lockAcrossTabs = (name) => (task) =>
  navigator.locks ? navigator.locks.request(name, task) : task();

/** Calls `listener(key)` when another tab changes storage. Gives back the function that stops it. */
export function onOtherTabWrite(listener) {
  const onStorage = (event) => listener(event.key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
