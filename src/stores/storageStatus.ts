import { create } from 'zustand';

interface StorageStatus {
  /** Keys of user data whose latest state is only in memory. */
  readonly unsavedKeys: readonly string[];
  readonly hasUnreadableData: boolean;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  unsavedKeys: [],
  hasUnreadableData: false,
}));

export function recordWriteResult(key: string, isSaved: boolean): void {
  useStorageStatusStore.setState(({ unsavedKeys }) => {
    const otherKeys = unsavedKeys.filter((unsavedKey) => unsavedKey !== key);
    return { unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] };
  });
}

export function setHasUnreadableData(hasUnreadableData: boolean): void {
  useStorageStatusStore.setState({ hasUnreadableData });
}
