import type {SimulatedNetwork} from '../../simulatedDevice';

/** Makes the app's HTTP requests fail while `network` is offline. The stand-ins use `fetch`. */
export function failRequestsWhileOffline(network: SimulatedNetwork): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
      if (network.isOnline()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')), 0);
      }
    }
  };
}
