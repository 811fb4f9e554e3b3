import { useCallback } from 'react';

import { getEntryId } from '../../domain/documents/timeEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

export function useCreateEntryId(): () => string {
  const { createId } = useServices();
  const userId = useAppStore((state) => state.user.id);
  return useCallback(() => getEntryId(userId, createId()), [userId, createId]);
}
