/**
 * Returns the paths of the two Firebase configuration files, or null unless both are set.
 * @returns {{ android: string, ios: string } | null}
 */
function getFirebaseFiles() {
    const { GOOGLE_SERVICES_JSON: android, GOOGLE_SERVICES_PLIST: ios } = process.env;
    return android && ios ? { android, ios } : null;
}

module.exports = { getFirebaseFiles };
