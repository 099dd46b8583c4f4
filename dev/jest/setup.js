// Replaces the native modules that jest-expo leaves out. Everything else runs unmocked.
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

require('react-native-reanimated').setUpTests();

// Node's FormData does not accept `{ uri }` files. axios reads this global when it loads.
global.FormData = require('react-native/Libraries/Network/FormData').default;

// The default of 1 s is too short for `findBy*` and `waitFor` on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// Only Metro compiles the stylesheet, so theme variables have no values here.
jest.mock('@/global.css', () => ({}));
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));

// MMKV switches to an in-memory store under Jest, but still imports Nitro's native module.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./bottom-sheet-modal'),
}));

// That modal renders inside its screen instead of a portal, so hiding the screen would hide it too.
jest.mock('@/components/ui/sheet-stack', () => ({
  ...jest.requireActual('@/components/ui/sheet-stack'),
  useLayerAccessibilityProps: () => ({}),
}));

jest.mock('expo-video', () => require('./expo-video'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// FlashList renders no rows without a layout. Its own jestSetup.js is unusable in 2.0.2: it
// replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// Skia and victory-native load when a chart first has a layout, so other suites skip their modules.
// A suite that lays out a chart needs skia-environment.js.
jest.mock('@shopify/react-native-skia', () =>
  require('./lazy-module').createLazyModule(() =>
    require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
  ),
);
jest.mock('victory-native', () =>
  require('./lazy-module').createLazyModule(() => jest.requireActual('victory-native')),
);
