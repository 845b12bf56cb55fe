const resetCallbacks: (() => void)[] = [];

/** Creates the mutable state behind a mock. `resetStates` restores it before each test. */
export const createState = <State extends object>(
  getInitialState: () => State,
): State => {
  const state = getInitialState();
  resetCallbacks.push(() => Object.assign(state, getInitialState()));
  return state;
};

export const resetStates = (): void =>
  resetCallbacks.forEach((resetState) => resetState());
