/** A phone app has no browser around it. */
export function useBrowserExitGuard(_unsaved: boolean): void {}
