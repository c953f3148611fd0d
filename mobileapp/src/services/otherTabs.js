// A phone runs one copy of the app, so there is nobody to wait for or hear from.

export const lockAcrossTabs = (_name) => (task) => task();

export const onOtherTabWrite = (_listener) => () => {};
