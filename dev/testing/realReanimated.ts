import 'expo-router/testing-library';

// The import above installs a Reanimated mock whose shared values reset on each render and whose
// reactions never run. `dontMock` is not hoisted, so it takes effect afterwards.
jest.dontMock('react-native-reanimated');
