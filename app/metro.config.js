const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

config.resolver.assetExts.push('woff2');

// Every way of making a phone's release bundle passes through here, and only here is the platform known.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
    // Release builds on both platforms refuse plain HTTP.
    if (!options.dev && options.platform !== 'web' && !/^https:\/\/./.test(process.env.EXPO_PUBLIC_API_URL)) {
        throw new Error(
            "Set EXPO_PUBLIC_API_URL to your server's https:// address to build the phone app for release.",
        );
    }
    return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
