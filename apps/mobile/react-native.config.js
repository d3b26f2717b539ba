const firebaseFiles = require('./firebase.config');

// Firebase's build steps fail without its project file, so it is linked only where that exists.
const platforms = {
  ...(!firebaseFiles.ios && { ios: null }),
  ...(!firebaseFiles.android && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
