// Browsers report a closed share sheet as an error.
const unlessCancelled = (error) => (error.name === 'AbortError' ? undefined : Promise.reject(error));

/** Null on plain HTTP and in most desktop browsers. */
export const shareText = navigator.share ? (text) => navigator.share({ text }).catch(unlessCancelled) : null;
