import type { Connectivity } from '../../../src/services/DeviceStatus';

/** What the fake sources share: they count requests, and fail or hang on demand. */
export class FakeEndpoint {
  behaviour: 'respond' | 'fail' | 'hang' = 'respond';
  requestCount = 0;
  private readonly connectivity: Connectivity;

  constructor(connectivity: Connectivity) {
    this.connectivity = connectivity;
  }

  protected async receiveRequest(signal: AbortSignal): Promise<void> {
    this.requestCount += 1;
    if (this.behaviour === 'hang') {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      throw new Error('Aborted');
    }
    if (this.behaviour === 'fail' || !this.connectivity.getState().isOnline) {
      throw new Error('Network request failed');
    }
  }
}
