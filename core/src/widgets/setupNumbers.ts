// The Expo config loads this file, so it must have no runtime imports.

/** The choices under Edit Widget on iOS, which are fixed when the extension is compiled. */
export const WIDGET_SETUP_NUMBERS = [1, 2, 3, 4, 5, 6] as const;

/** Selected by a newly placed iOS widget. */
export const DEFAULT_SETUP_NUMBER = 1;

/** The Swift enum case of a choice. Permanent: iOS stores it with each placed widget. */
export function getSetupKey(setupNumber: number): string {
  return `setup${setupNumber}`;
}
