/** A phone has no way out of a screen but the navigator's. */
export function useBrowserGuard(_isGuarded: boolean, _isChanged: boolean): void {}
