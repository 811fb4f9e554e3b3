/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Every key that holds a user's data starts with this prefix, so that two accounts never mix. */
export function getUserKeyPrefix(userId: string): string {
  return `daystint/users/${userId}/`;
}

export function getWorkspaceKeyPrefix(userId: string, workspaceId: string): string {
  return `${getUserKeyPrefix(userId)}workspaces/${workspaceId}/`;
}
