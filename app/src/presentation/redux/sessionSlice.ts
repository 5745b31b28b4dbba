import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | null;
  /** The server ended the last session, and nobody has signed in since. */
  isExpired: boolean;
}

const initialState: SessionState = { userId: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ userId: string }>) => ({
      userId: action.payload.userId,
      isExpired: false,
    }),
    signedOut: () => initialState,
    sessionExpired: () => ({ userId: null, isExpired: true }),
  },
  selectors: {
    selectUserId: session => session.userId,
    selectIsSessionExpired: session => session.isExpired,
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
export const { selectUserId, selectIsSessionExpired } = sessionSlice.selectors;
