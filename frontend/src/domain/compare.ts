/** Code-unit order, which is the same on every device, unlike `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
