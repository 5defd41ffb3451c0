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

/** Gradle merges these into the app's manifest, and `introspect` does not show them. */
function permissionsOfLibraries() {
    return Object.keys(require('../../package.json').dependencies)
        .map((name) => path.join(__dirname, '../../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => fs.existsSync(file))
        .flatMap((file) => fs.readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

describe('the native projects', () => {
    let infoPlist;
    let manifest;
    let androidStrings;

    beforeAll(() => {
        const keys = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };
        const { ios, android } = JSON.parse(expo(['config', '--type', 'introspect', '--json'], keys).stdout)._internal
            .modResults;
        infoPlist = ios.infoPlist;
        manifest = android.manifest.manifest;
        androidStrings = android.strings.resources.string;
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
        const named = manifest['uses-permission'].map(({ $ }) => $);
        const asked = new Set([...permissionsOfLibraries(), ...named.map((entry) => entry['android:name'])]);
        for (const entry of named) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

        expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test("the system's own dialogs are dark on both", () => {
        expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
        expect(androidStrings.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style')._).toBe('dark');
    });

    test('both carry the link scheme and their maps key', () => {
        expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('cityplans');
        expect(infoPlist.GMSApiKey).toBe('ios-key');
        expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"cityplans"');
        expect(JSON.stringify(manifest.application)).toContain('android-key');
    });
});

test.each(['', 'http://plans.example.com'])('a release build for a phone fails with the API address %p', (address) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'city-plans-build-'));
    // The command that Xcode and Gradle run for a release.
    const bundle = ['--platform', 'android', '--dev', 'false', '--bundle-output', path.join(folder, 'index.bundle')];
    const { status, stdout, stderr } = expo(['export:embed', ...bundle], { EXPO_PUBLIC_API_URL: address });
    fs.rmSync(folder, { recursive: true });

    expect(stdout + stderr).toContain('Set EXPO_PUBLIC_API_URL');
    expect(status).not.toBe(0);
});
