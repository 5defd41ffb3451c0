const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

function expo(args, env) {
    return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: path.dirname(require.resolve('../../package.json')),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
        encoding: 'utf8',
    });
}

describe('the native projects', () => {
    let infoPlist;
    let manifest;

    beforeAll(() => {
        const keys = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };
        const { ios, android } = JSON.parse(expo(['config', '--type', 'introspect', '--json'], keys).stdout)._internal
            .modResults;
        infoPlist = ios.infoPlist;
        manifest = android.manifest.manifest;
    });

    test('iOS asks only for the camera, the library and location in use, each with its reason', () => {
        const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
        expect(Object.fromEntries(reasons)).toEqual({
            NSCameraUsageDescription: expect.stringContaining('scan tickets'),
            NSLocationWhenInUseUsageDescription: expect.stringContaining('near you'),
            NSPhotoLibraryUsageDescription: expect.stringContaining('choose photos'),
        });
    });

    test('Android asks only for what the app uses', () => {
        const asked = manifest['uses-permission']
            .filter(({ $ }) => $['tools:node'] !== 'remove')
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
        expect(asked.sort()).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'CAMERA',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('both carry the link scheme and their maps key', () => {
        expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('cityplans');
        expect(infoPlist.GMSApiKey).toBe('ios-key');
        expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"cityplans"');
        expect(JSON.stringify(manifest.application)).toContain('android-key');
    });
});

test('a release build of the phone app with no API address fails', () => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'city-plans-build-'));
    // The command that Xcode and Gradle run for a release.
    const bundle = ['--platform', 'android', '--dev', 'false', '--bundle-output', path.join(folder, 'index.bundle')];
    const { status, stdout, stderr } = expo(['export:embed', ...bundle], { EXPO_PUBLIC_API_URL: '' });
    fs.rmSync(folder, { recursive: true });

    expect(stdout + stderr).toContain('Set EXPO_PUBLIC_API_URL');
    expect(status).not.toBe(0);
});
