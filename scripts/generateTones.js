import { writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 8000;
const DURATION_SEC = 0.8;
const ATTACK_SEC = 0.06;
const NOTE_INTERVAL_SEC = 0.2;
const PEAK_AMPLITUDE = 6000;

// A rising pair marks the in-breath and a falling pair the out-breath.
const CUE_FREQUENCIES_HZ = {
  inhale: [392, 523],
  hold: [523],
  exhale: [392, 294],
  step: [440],
  success: [392, 494, 587],
};

function getNoteAmplitude({ frequencyHz, startSec, timeSec }) {
  const noteSec = timeSec - startSec;
  if (noteSec < 0) return 0;
  const envelope =
    Math.min(noteSec / ATTACK_SEC, 1) * (1 - noteSec / (DURATION_SEC - startSec)) ** 2;
  return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * noteSec);
}

function buildSamples(frequenciesHz) {
  return Int16Array.from({ length: SAMPLE_RATE_HZ * DURATION_SEC }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    return frequenciesHz.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + getNoteAmplitude({ frequencyHz, startSec: noteIndex * NOTE_INTERVAL_SEC, timeSec }),
      0,
    );
  });
}

for (const [cue, frequenciesHz] of Object.entries(CUE_FREQUENCIES_HZ)) {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', buildSamples(frequenciesHz));
  await writeFile(`assets/tones/${cue}.wav`, file.toBuffer());
}
