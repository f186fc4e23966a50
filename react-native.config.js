const { getFirebaseFiles } = require('./config/firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// The Crashlytics build phase on iOS needs GoogleService-Info.plist, so a build without it omits Firebase.
module.exports = {
    dependencies: getFirebaseFiles()
        ? {}
        : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
