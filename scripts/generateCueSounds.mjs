// Writes the timer cues in assets/sounds/. Run `node scripts/generateCueSounds.mjs` after changing a tone.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const AMPLITUDE = 0.7 * 0x7fff;
/** Without a fade, the start and end of a tone click. */
const FADE_SECONDS = 0.01;

const CUES = {
  stepChange: [{ hertz: 880, seconds: 0.16 }],
  accepted: [
    { hertz: 660, seconds: 0.1 },
    { hertz: 990, seconds: 0.16 },
  ],
  rejected: [
    { hertz: 330, seconds: 0.16 },
    { hertz: 220, seconds: 0.26 },
  ],
  timerEnd: [
    { hertz: 880, seconds: 0.12 },
    { hertz: 0, seconds: 0.05 },
    { hertz: 880, seconds: 0.12 },
    { hertz: 0, seconds: 0.05 },
    { hertz: 1320, seconds: 0.3 },
  ],
};

function createSamples({ hertz, seconds }) {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    return Math.round(AMPLITUDE * envelope * Math.sin(2 * Math.PI * hertz * time));
  });
}

/** Returns a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, tones] of Object.entries(CUES)) {
  const outputUrl = new URL(`../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(outputUrl, encodeWav(tones.flatMap(createSamples)));
}
