export interface Links {
  /** Null in a build without a support page. */
  supportUrl: string | null;
  openInAppBrowser: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
