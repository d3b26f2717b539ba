const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Starts Firebase on iOS. React Native Firebase's own plugin skips this with a warning, because
 * its anchor is not in the AppDelegate of an app that uses scenes.
 */
module.exports = function withFirebaseStartup(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws if `anchor` does not match.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'firebase-startup',
      src: modConfig.modResults.contents,
      newSrc: '    FirebaseApp.configure()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
