import 'react-native-reanimated';

// expo-router's testing library registers a Reanimated mock whose shared values reset on each
// render and whose reactions never run. Jest keeps the first instance of a mock, so this module
// must load before that library.
jest.mock('react-native-reanimated', () =>
  jest.requireActual('react-native-reanimated'),
);
