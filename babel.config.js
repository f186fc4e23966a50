module.exports = {
    // zustand/middleware reads `import.meta`, which Metro's bundles do not define.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
