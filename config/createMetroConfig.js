const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const repositoryRoot = path.dirname(__dirname);
const serverDirectory = path.join(repositoryRoot, 'server', path.sep);
const serverPathPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);

/** Returns the Metro configuration for `projectRoot`: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [repositoryRoot];
    config.resolver.blockList = [config.resolver.blockList, serverPathPattern].flat();

    // Uniwind resolves both paths against the working directory, which is the repository root.
    return withUniwindConfig(config, { cssEntryFile: './global.css', dtsFile: './generated/uniwind.d.ts' });
}

module.exports = { createMetroConfig };
