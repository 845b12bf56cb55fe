const stateResets: (() => void)[] = [];

/** Creates the mutable state behind a mock. `resetStates` restores it before each test. */
export const createState = <State extends object>(
  getInitialState: () => State,
): State => {
  const state = getInitialState();
  stateResets.push(() => Object.assign(state, getInitialState()));
  return state;
};

export const resetStates = (): void => stateResets.forEach((reset) => reset());
