module.exports = {
    presets: ['babel-preset-expo'],
    overrides: [
        {
            // The app's own imports load on first use, so that the feed does not wait for what other screens need.
            // An import that is there for its side effect must therefore name nothing: `import './x'`.
            test: (file) =>
                file?.startsWith(__dirname) && !/node_modules|__tests__|testing/.test(file.slice(__dirname.length)),
            plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
        },
    ],
};
