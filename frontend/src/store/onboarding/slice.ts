import { createSlice } from '@reduxjs/toolkit';

interface OnboardingState {
  /** Not stored: the Reveal follows onboarding, never a restart or a sign-in. */
  isRevealPending: boolean;
}

const initialState: OnboardingState = { isRevealPending: false };

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    revealRequested(state) {
      state.isRevealPending = true;
    },
    revealFinished(state) {
      state.isRevealPending = false;
    },
  },
  selectors: {
    selectIsRevealPending: (state) => state.isRevealPending,
  },
});

export const { revealRequested, revealFinished } = onboardingSlice.actions;
export const { selectIsRevealPending } = onboardingSlice.selectors;
