import type { CoreRuntime } from '../../../app/coreRuntime';
import { openRecord } from '../../../storage/openRecord';
import { type UpdateState, updateStateSchema } from './updateRules';

export interface UpdateStateStore {
  getState(): UpdateState;
  /** Never rejects. If the database fails, the change lasts until the app ends. */
  saveChanges(changes: Partial<UpdateState>): Promise<void>;
}

export async function openUpdateStateStore({
  database,
  services,
}: CoreRuntime): Promise<UpdateStateStore> {
  const record = await openRecord(database, 'pack_update', updateStateSchema);
  const stored = await record.read();
  let state = stored.status === 'found' ? stored.value : { checkedAtMs: null, pendingUpdate: null };
  return {
    getState: () => state,
    saveChanges(changes) {
      state = { ...state, ...changes };
      return record
        .write(state)
        .catch(() => services.crashReporter.reportError('database_write_failed'));
    },
  };
}
