export interface Sharing {
  shareText(text: string): Promise<void>;
}
