/** Reads `preview.<name>` from localStorage, where an end-to-end test or a developer sets it. */
export function getPreviewSetting(name: string): string | null {
  return localStorage.getItem(`preview.${name}`);
}
