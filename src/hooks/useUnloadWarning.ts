/** A phone app has no page that the user could close or reload. */
export function useUnloadWarning(_isEnabled: boolean): void {}
