import { startTestRuntime } from './startTestRuntime';

/** Starts the runtime with `settings`. `alertKinds` records each change of the zone alert's kind. */
export async function startTestMonitor(settings = {}, device = undefined) {
  const runtime = await startTestRuntime(device);
  await runtime.settingsStore.updateSettings(settings);
  const getAlertKind = () => runtime.zoneMonitor.getState().alert?.kind ?? null;
  const alertKinds = [];
  runtime.zoneMonitor.subscribe(({ alert }, previous) => {
    if (alert?.kind !== previous.alert?.kind) {
      alertKinds.push(getAlertKind());
    }
  });
  return { ...runtime, alertKinds, getAlertKind };
}
