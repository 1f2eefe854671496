module.exports = {
  dependencies: {
    // Its Android module crashes under the New Architecture. Notifee rings there instead.
    'react-native-callkeep': { platforms: { android: null } },
  },
};
