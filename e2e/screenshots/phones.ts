export const SCREENSHOT_DIRECTORY = 'screenshots';

/** The safe-area insets are those of an iPhone 14 and a first-generation iPhone SE. */
export const PHONES = {
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
