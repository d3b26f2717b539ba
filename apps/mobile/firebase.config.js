const { existsSync } = require('node:fs');
const path = require('node:path');

function findConfigFile(fileName) {
  return existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined;
}

/** The Firebase project file of each platform, or `undefined` for a build without Crashlytics. */
module.exports = {
  ios: findConfigFile('GoogleService-Info.plist'),
  android: findConfigFile('google-services.json'),
};
