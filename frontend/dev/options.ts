export interface DevOptions {
  apiUrl: string;
  isMenuHidden: boolean;
  /** Added to the system time, beneath any offset that the developer menu sets. */
  systemTimeOffsetMs: number;
}

declare global {
  /** Playwright sets this before the page loads, so that one export serves any backend. */
  var twelveOutDevOptions: Partial<DevOptions> | undefined;
}

export const devOptions: DevOptions = {
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL ?? 'http://127.0.0.1:8000',
  isMenuHidden: false,
  systemTimeOffsetMs: 0,
  ...globalThis.twelveOutDevOptions,
};
