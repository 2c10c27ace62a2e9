import { withScriptedHost } from './scriptedHost';

/** Returns the resident memory that a host gains by loading one instance and playing it densely. */
export function measureInstanceMegabytes() {
  return withScriptedHost(async (host) => {
    const initialMegabytes = host.measureResidentMegabytes();
    await host.sendCommand({
      parameters: { Nadai: 'Sankirna', Speed: '2nd speed', Drone: 'On' },
      tempoBpm: 240,
      renderSeconds: 2,
    });
    return host.measureResidentMegabytes() - initialMegabytes;
  });
}
