/** The settings that app.config.ts compiles into the app, and index.ts reads. */
export interface AppSettings {
  apiUrl: string;
  appleClientId: string;
  googleIosClientId: string;
  googleAndroidClientId: string;
  bugsnagApiKey: string;
}
