import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 30_000});

// Firestore's React Native build needs XMLHttpRequest, which Jest's environment lacks.
jest.mock('@firebase/firestore', () =>
  jest.requireActual('../../node_modules/@firebase/firestore/dist/index.node.cjs.js'),
);
