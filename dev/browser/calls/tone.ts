const TONE_GAIN = 0.01;

let audioContext: AudioContext | undefined;

/** Created on first use, because a browser suspends a context made before a user gesture. */
export function getAudioContext(): AudioContext {
  audioContext ??= new AudioContext();
  return audioContext;
}

/** Plays a quiet pulsing tone into `destination`, and returns the function that stops it. */
export function startTone(
  destination: AudioNode,
  frequencyHz: number,
  pulseHz: number,
): () => void {
  const { context } = destination;
  const tone = new OscillatorNode(context, { frequency: frequencyHz });
  const pulse = new OscillatorNode(context, { frequency: pulseHz });
  const volume = new GainNode(context, { gain: TONE_GAIN });
  pulse
    .connect(new GainNode(context, { gain: TONE_GAIN }))
    .connect(volume.gain);
  tone.connect(volume).connect(destination);
  tone.start();
  pulse.start();

  return () => {
    tone.stop();
    pulse.stop();
    volume.disconnect();
  };
}
