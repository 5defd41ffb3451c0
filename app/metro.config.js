const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Every way of making a phone's release bundle passes through here, and only here is the platform known.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
    if (!options.dev && options.platform !== 'web' && !process.env.EXPO_PUBLIC_API_URL) {
        throw new Error('Set EXPO_PUBLIC_API_URL to the address of your server to build the phone app for release.');
    }
    return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
