// Without Firebase's files its native modules stay out of the build: Crashlytics adds an Xcode
// build phase that reads GoogleService-Info.plist.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
