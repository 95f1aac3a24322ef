import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const exampleSettings = parseEnv(readFileSync(`${__dirname}/.env.example`, 'utf8'));

function introspectConfig(settings) {
  const expoCli = require.resolve('expo/bin/cli');
  return spawnSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, ...settings, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

describe('the resolved config', () => {
  let ios;
  let manifest;

  beforeAll(() => {
    const { modResults } = JSON.parse(introspectConfig(exampleSettings).stdout)._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  test('iOS says why it reads Health', () => {
    expect(ios.infoPlist.NSHealthShareUsageDescription).toContain('forecast your race times');
  });

  test('iOS asks for no other data', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key, and removes it from release builds.
    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('HealthKit is the only iOS entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  test('Android declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'health.READ_DISTANCE',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
    ]);
  });

  test('Android does not back up the app', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("Health Connect's privacy link starts the activity that opens the policy", () => {
    const [application] = manifest.application;
    const rationaleActivities = application.activity.filter((activity) =>
      JSON.stringify(activity).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'),
    );

    expect(rationaleActivities).toMatchObject([
      { $: { 'android:name': '.HealthRationaleActivity' } },
    ]);
    expect(application['activity-alias']).toMatchObject([
      { $: { 'android:targetActivity': '.HealthRationaleActivity' } },
    ]);
  });
});

test('a missing setting stops the build, and is named', () => {
  const { status, stderr } = introspectConfig({ ...exampleSettings, API_URL: '' });

  expect(status).not.toBe(0);
  expect(stderr).toContain('API_URL is not set');
});
