/** Returns the device preference that holds the sync state of `workspaceId`. */
export function getSyncPreference(workspaceId: string) {
  return { key: `sync/${workspaceId}`, defaultValue: {} };
}
