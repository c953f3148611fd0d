import { create } from 'zustand';

export const SIGNED_OUT = { status: 'signedOut', account: null, scope: null, intakeDue: false };

/**
 * status     'loading', 'signedOut', 'signedIn', or 'unusable' when the phone's store won't open
 * account    { user, link }, as the server last gave it
 * scope      what belongs to this sign-in alone: { token, storage, queryClient, sync }
 * intakeDue  the client has just linked, and has no intake
 * notice     why the user is at Welcome, or why the store won't open
 */
export const useSessionStore = create(() => ({ ...SIGNED_OUT, status: 'loading', notice: null }));
