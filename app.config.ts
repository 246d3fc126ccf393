import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import appJson from './app.json';

// AsyncStorage's default on Android is 6 MB, which years of long journal entries would fill.
const ANDROID_STORAGE_LIMIT_MB = 64;

function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradleConfig.modResults = [
      ...otherItems,
      { type: 'property', key, value: String(ANDROID_STORAGE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
}

function createGoogleSignInPlugins(iosClientId?: string): NonNullable<ExpoConfig['plugins']> {
  if (!iosClientId) return [];
  // Google redirects to the client id with its dot-separated segments reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['react-native-nitro-google-signin', { iosUrlScheme }]];
}

/** Extends app.json with the values that differ between deployments. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const { name, slug } = appJson.expo;
  return withAndroidStorageLimit({
    ...config,
    name,
    slug,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [
      ...(config.plugins ?? []),
      ...createGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  });
}
