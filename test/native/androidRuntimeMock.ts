/** Replaces react-native where a library reads `Platform.OS` at import. The Jest preset is iOS. */
export const Platform = { OS: 'android' };
export const AppState = { currentState: 'active', addEventListener: jest.fn() };
