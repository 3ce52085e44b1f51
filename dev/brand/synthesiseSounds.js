// Writes the app's notification sounds as 16-bit mono PCM WAV files: node dev/brand/synthesiseSounds.js
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 32_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.7 * 0x7fff;
// Both ramps prevent an audible click.
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.15;

const FREQUENCIES = { G4: 392, C5: 523.25, E5: 659.26, A5: 880, CSharp6: 1108.73, E6: 1318.51 };

// A timbre is a list of sine partials: a multiple of the note's frequency, a gain and a decay time constant.
const CHIME = [
  { ratio: 1, gain: 1, decaySeconds: 0.38 },
  { ratio: 2, gain: 0.22, decaySeconds: 0.2 },
  { ratio: 3, gain: 0.06, decaySeconds: 0.1 },
];
const MARIMBA = [
  { ratio: 1, gain: 1, decaySeconds: 0.16 },
  { ratio: 4, gain: 0.35, decaySeconds: 0.05 },
  { ratio: 10, gain: 0.06, decaySeconds: 0.015 },
];

const SOUNDS = {
  // A slow, rising A major arpeggio.
  "citrine_appointment.wav": {
    timbre: CHIME,
    durationSeconds: 1.8,
    notes: [
      { frequency: FREQUENCIES.A5, startSeconds: 0 },
      { frequency: FREQUENCIES.CSharp6, startSeconds: 0.18 },
      { frequency: FREQUENCIES.E6, startSeconds: 0.36 },
    ],
  },
  // Two quick low notes that resolve to a major third.
  "citrine_business.wav": {
    timbre: MARIMBA,
    durationSeconds: 1,
    notes: [
      { frequency: FREQUENCIES.G4, startSeconds: 0 },
      { frequency: FREQUENCIES.G4, startSeconds: 0.1225 },
      { frequency: FREQUENCIES.C5, startSeconds: 0.27 },
      { frequency: FREQUENCIES.E5, startSeconds: 0.27 },
    ],
  },
};

const computeSample = ({ timbre, notes, durationSeconds }, seconds) => {
  let sample = 0;
  for (const { frequency, startSeconds } of notes.filter((note) => note.startSeconds <= seconds)) {
    const elapsedSeconds = seconds - startSeconds;
    const attackGain = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
    for (const { ratio, gain, decaySeconds } of timbre) {
      const envelope = attackGain * Math.exp(-elapsedSeconds / decaySeconds);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequency * ratio * elapsedSeconds);
    }
  }
  return sample * Math.min(1, (durationSeconds - seconds) / FADE_OUT_SECONDS);
};

const encodeWav = (samples) => {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataBytes, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
};

for (const [fileName, sound] of Object.entries(SOUNDS)) {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE);
  const samples = Array.from({ length: sampleCount }, (_unused, index) => computeSample(sound, index / SAMPLE_RATE));
  writeFileSync(new URL(`../../app/src/assets/${fileName}`, import.meta.url), encodeWav(samples));
}
