import { create } from 'zustand';

/** `isOffered` is true from a passcode sign-in until the player answers the offer or the app closes. */
export const usePasskeyOfferStore = create(() => ({ isOffered: false }));
