import { useEffect, useMemo, type ReactNode } from 'react';

import { useAppStoreApi } from '../../hooks/useAppStore';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';
import { SyncEngineContext } from '../../hooks/useSyncEngine';
import { SyncEngine } from '../../services/sync/SyncEngine';

interface SyncScopeProps {
  children: ReactNode;
}

/** Syncs the open workspace for as long as it is mounted. */
export function SyncScope({ children }: SyncScopeProps) {
  const services = useServices();
  const store = useAppStoreApi();
  const engine = useMemo(() => new SyncEngine(services, store), [services, store]);

  useEffect(() => {
    // Starting loads all history, and the first frame goes to the timeline.
    const timer = setTimeout(() => void engine.start());
    return () => {
      clearTimeout(timer);
      engine.stop();
    };
  }, [engine]);

  useOnForeground(() => void engine.retryNow());

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
