import { create } from 'zustand';

/** What the device says of its network. A hint for the banner, never a gate for a request. */
export const useConnectionStore = create(() => ({ online: true }));
