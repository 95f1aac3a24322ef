import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface Options {
  privacyPolicyUrl: string;
}

const CLASS_NAME = 'HealthRationaleActivity';

/** Health Connect starts this on Android 13 and earlier. */
const activity = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true' as const,
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Health Connect starts this on Android 14 and later. */
const activityAlias = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function renderActivitySource(packageName: string, privacyPolicyUrl: string): string {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(privacyPolicyUrl)})))
    finish()
  }
}
`;
}

const withActivitySource: ConfigPlugin<Options> = (config, { privacyPolicyUrl }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(
        modConfig.modRequest.projectRoot,
      );
      await writeFile(
        path.join(path.dirname(mainActivity.path), `${CLASS_NAME}.kt`),
        renderActivitySource(String(config.android?.package), privacyPolicyUrl),
      );
      return modConfig;
    },
  ]);

const withActivityDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      ({ $ }) => $['android:name'] !== activity.$['android:name'],
    );
    application.activity = [...otherActivities, activity];
    application['activity-alias'] = [activityAlias];
    return modConfig;
  });

/**
 * Makes the privacy link in Health Connect's permission screen open the privacy policy.
 * It replaces react-native-health-connect's plugin, whose link opens the app's first screen.
 */
const withHealthRationale: ConfigPlugin<Options> = (config, options) =>
  withPlugins(config, [[withActivitySource, options], withActivityDeclaration]);

export default withHealthRationale;
