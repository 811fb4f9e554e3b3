import { createStore } from 'zustand/vanilla';

import type { CalendarResult } from '../../domain/calendars/calendarResult';
import {
  canSyncCalendars,
  findConnection,
  getConnectionId,
  getSyncResultFields,
  selectCalendarIds,
} from '../../domain/calendars/connections';
import { DISCONNECT_CALENDAR, type ProviderCalendar } from '../../domain/callables/calendars';
import type { Change, ChangeResult } from '../../domain/changes/change';
import type { ChangeContext } from '../../domain/changes/changeContext';
import type { CalendarProvider, ExternalCalendar } from '../../domain/documents/externalCalendar';
import { createSerialQueue } from '../serialQueue';
import type { Services } from '../services';
import { CALENDAR_CALL_OPTIONS, type CalendarSource } from './calendarSource';
import { flattenCallResult } from './flattenCallResult';
import { createOAuthSource } from './oauthSource';
import { createPhoneSource } from './phoneSource';

const SUCCESS = { status: 'ok', data: null } as const;
const NOT_ON_DEVICE = { status: 'failed', reason: 'notOnDevice' } as const;

type ConnectorServices = Pick<Services, 'calendars' | 'callFunction' | 'connectivity'>;

/** The part of the app's store that a connector uses. */
interface WorkspaceStore {
  getState(): Pick<ChangeContext, 'workspace' | 'member' | 'tables'> & {
    applyChanges(changes: readonly Change[]): ChangeResult;
  };
}

interface ConnectorState {
  /** Whether this device can sync the connection. Null until the keychain has been read. */
  hasCredential: boolean | null;
  isSyncing: boolean;
}

/** Manages one provider's connection in the open workspace. Its operations run one at a time. */
export class CalendarConnector {
  readonly stateStore = createStore<ConnectorState>(() => ({
    hasCredential: null,
    isSyncing: false,
  }));
  private readonly enqueue = createSerialQueue();
  private readonly documentKey: { collection: 'externalCalendars'; id: string };
  private readonly source: CalendarSource | null;
  private pendingSync: Promise<CalendarResult<unknown>> | null = null;

  constructor(
    readonly provider: CalendarProvider,
    private readonly services: ConnectorServices,
    private readonly store: WorkspaceStore,
  ) {
    const id = getConnectionId(store.getState(), provider);
    this.documentKey = { collection: 'externalCalendars', id };
    this.source = this.createSource();
  }

  /** False where the platform or the build has no access to the provider. */
  get canConnect(): boolean {
    return this.source !== null;
  }

  /** Asks for access and syncs. A reconnection keeps the calendars that were selected. */
  connect(): Promise<CalendarResult> {
    return this.runOperation(async () => {
      if (!this.source) return NOT_ON_DEVICE;
      const access = await this.source.requestAccess();
      if (access.status === 'failed') return access;
      const calendars = await this.source.listCalendars();
      if (calendars.status === 'failed') return calendars;

      const previous = this.findConnection();
      return this.saveAndSync({
        ...this.documentKey,
        type: 'create',
        fields: {
          provider: this.provider,
          calendar_ids: selectCalendarIds(calendars.data, previous?.calendar_ids ?? []),
          last_sync_at: previous?.last_sync_at ?? null,
          status: 'ok',
          error: null,
        },
      });
    });
  }

  listCalendars(): Promise<CalendarResult<ProviderCalendar[]>> {
    return this.runOperation(async () => this.source?.listCalendars() ?? NOT_ON_DEVICE);
  }

  selectCalendars(calendarIds: string[]): Promise<CalendarResult> {
    const fields = { calendar_ids: calendarIds };
    return this.runOperation(async () =>
      this.saveAndSync({ ...this.documentKey, type: 'update', fields }),
    );
  }

  /** Syncs and records the result on the connection. A call during a sync joins that sync. */
  syncEvents(): Promise<CalendarResult<unknown>> {
    this.stateStore.setState({ isSyncing: true });
    this.pendingSync ??= this.runOperation(() =>
      this.runSync().finally(() => {
        this.pendingSync = null;
        this.stateStore.setState({ isSyncing: false });
      }),
    );
    return this.pendingSync;
  }

  /** Removes the connection, its unlocked events and this device's credential. */
  disconnect(): Promise<CalendarResult> {
    return this.runOperation(async () => {
      const result = await this.callDisconnect();
      if (result.status === 'ok') this.applyChange({ ...this.documentKey, type: 'delete' });
      return result;
    });
  }

  /** Updates `hasCredential`, and removes the credential if another device has disconnected. */
  async checkCredential(): Promise<void> {
    await this.runOperation(async () => SUCCESS);
  }

  private createSource(): CalendarSource | null {
    const { calendars, callFunction } = this.services;
    const { member } = this.store.getState();
    const credential = calendars.credentials?.getCredential(member.user_id, this.documentKey.id);
    if (!credential) return null;
    const context = { workspaceId: member.workspace_id, credential, callFunction };
    if (this.provider === 'apple')
      return calendars.phoneCalendars && createPhoneSource(calendars.phoneCalendars, context);
    const authorizer = calendars.authorizers[this.provider];
    return authorizer && createOAuthSource(this.provider, authorizer, context);
  }

  /** Queues `operation`. Afterwards a credential is stored only if the connection exists. */
  private runOperation<Data>(operation: () => Promise<CalendarResult<Data>>) {
    return this.enqueue(async () => {
      const result = await catchDeviceError(operation());
      const cleanup = await catchDeviceError(this.reconcileCredential());
      return cleanup.status === 'failed' ? cleanup : result;
    });
  }

  private async reconcileCredential(): Promise<CalendarResult> {
    const credential = this.source?.credential;
    if (!this.findConnection()) await credential?.remove();
    this.stateStore.setState({ hasCredential: Boolean(await credential?.read()) });
    return SUCCESS;
  }

  private async runSync(): Promise<CalendarResult<unknown>> {
    const calendarIds = this.findConnection()?.calendar_ids;
    if (!calendarIds || !this.source) return NOT_ON_DEVICE;
    if (!canSyncCalendars(this.store.getState()))
      return { status: 'failed', reason: 'planRequired' };
    if (!this.services.connectivity.isOnline()) return { status: 'failed', reason: 'unavailable' };

    const result = await catchDeviceError(this.source.syncEvents(calendarIds));
    const connection = this.findConnection();
    // Another device disconnected meanwhile, and this sync may have restored the events.
    if (!connection) return this.callDisconnect();
    const fields = getSyncResultFields(connection, result, Date.now());
    this.applyChange({ ...this.documentKey, type: 'update', fields });
    return result;
  }

  private async callDisconnect(): Promise<CalendarResult> {
    const request = { workspaceId: this.store.getState().workspace.id, provider: this.provider };
    return flattenCallResult(
      await this.services.callFunction(DISCONNECT_CALENDAR, request, CALENDAR_CALL_OPTIONS),
    );
  }

  private saveAndSync(change: Change): CalendarResult {
    const { status } = this.applyChange(change);
    if (status !== 'applied')
      return { status: 'failed', reason: status === 'planRequired' ? status : 'unavailable' };
    void this.syncEvents();
    return SUCCESS;
  }

  private findConnection(): ExternalCalendar | undefined {
    return findConnection(this.store.getState(), this.provider);
  }

  private applyChange(change: Change): ChangeResult {
    return this.store.getState().applyChanges([change]);
  }
}

/** The keychain, the in-app browser and EventKit report a failure by rejecting. */
function catchDeviceError<Data>(
  operation: Promise<CalendarResult<Data>>,
): Promise<CalendarResult<Data>> {
  return operation.catch(() => ({ status: 'failed', reason: 'deviceError' }));
}
