/** Resolves to whether it was copied. It copies a selection, since plain HTTP has no clipboard API. */
export async function copyText(text) {
  const focused = document.activeElement;
  const field = Object.assign(document.createElement('textarea'), { value: text, readOnly: true });
  field.style.cssText = 'position: fixed; opacity: 0';
  // An open sheet takes the focus, and so the selection, back from anything outside it.
  const openSheet = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  (openSheet ?? document.body).append(field);
  field.select();
  const copied = document.execCommand('copy');
  focused?.focus();
  field.remove();
  return copied;
}

// Browsers report a closed share sheet as an error.
const unlessCancelled = (error) => (error.name === 'AbortError' ? undefined : Promise.reject(error));

/** Null on plain HTTP and in many desktop browsers. */
export const shareText = navigator.share ? (text) => navigator.share({ text }).catch(unlessCancelled) : null;
