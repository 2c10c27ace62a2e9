/** Returns the transport that starts at `tempoBpm` under the Trainer's options. */
export function buildTrainerTransport(tempoBpm, { tempoRamp, timer }) {
  const { isOn: isRampOn, ...ramp } = tempoRamp;
  return {
    tempoBpm,
    tempoRamp: isRampOn ? ramp : null,
    stopAfterSeconds: timer.isOn ? timer.minutes * 60 : null,
  };
}
