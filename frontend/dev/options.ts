export interface DevOptions {
  apiUrl: string;
  isMenuHidden: boolean;
}

declare global {
  /** Playwright sets this before the page loads, so that one export serves any backend. */
  var twelveOutDevOptions: Partial<DevOptions> | undefined;
}

export const devOptions: DevOptions = {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? 'http://127.0.0.1:8000',
  isMenuHidden: false,
  ...globalThis.twelveOutDevOptions,
};
