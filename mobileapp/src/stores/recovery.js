import { create } from 'zustand';

/** The reset link that was just used. A reset signs the user out, which draws its screen afresh. */
export const useRecoveryStore = create(() => ({ usedToken: null }));
