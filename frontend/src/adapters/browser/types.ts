export interface Browser {
  openUrl(url: string): Promise<void>;
  /** Resolves to the redirect URL that starts with `returnUrl`, or to null when the runner cancels. */
  openAuthSession(authorizeUrl: string, returnUrl: string): Promise<string | null>;
}
