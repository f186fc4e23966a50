/**
 * Returns the paths of the two Firebase configuration files, or null unless both are set.
 * @returns {{ android: string, ios: string } | null}
 */
function getFirebaseFiles() {
    const android = process.env.GOOGLE_SERVICES_JSON;
    const ios = process.env.GOOGLE_SERVICES_PLIST;
    return android && ios ? { android, ios } : null;
}

module.exports = { getFirebaseFiles };
