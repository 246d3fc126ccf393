import type { ConfigContext, ExpoConfig } from 'expo/config';

function createGoogleSignInPlugins(iosClientId?: string): NonNullable<ExpoConfig['plugins']> {
  if (!iosClientId) return [];
  // Google redirects to the client id with its dot-separated segments reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['react-native-nitro-google-signin', { iosUrlScheme }]];
}

/** Extends app.json with the values that differ between deployments. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [
      ...(config.plugins ?? []),
      ...createGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}
