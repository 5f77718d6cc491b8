const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const SAMPLES_PER_WORD = SAMPLE_RATE_HZ * 0.5;
const MAX_WORD_COUNT = 60;
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];
const PEAK_AMPLITUDE = 6000;

/** Returns a mono 16-bit WAV file with one tone for each word of `text`. */
export function createSpeechAudio(
  text: string,
  baseFrequencyHz: number,
): Buffer {
  const words = text.trim().split(/\s+/).slice(0, MAX_WORD_COUNT);
  const samples = Buffer.concat(
    words.map(word => {
      const semitoneCount =
        PENTATONIC_SEMITONES[word.length % PENTATONIC_SEMITONES.length] ?? 0;
      return createTone(baseFrequencyHz * 2 ** (semitoneCount / 12));
    }),
  );
  return Buffer.concat([createWavHeader(samples.length), samples]);
}

function createTone(frequencyHz: number): Buffer {
  const samples = Buffer.alloc(SAMPLES_PER_WORD * BYTES_PER_SAMPLE);
  for (let index = 0; index < SAMPLES_PER_WORD; index += 1) {
    const progress = index / SAMPLES_PER_WORD;
    const envelope = Math.min(1, progress * 30) * (1 - progress) ** 2;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    samples.writeInt16LE(
      Math.round(PEAK_AMPLITUDE * envelope * Math.sin(phase)),
      index * BYTES_PER_SAMPLE,
    );
  }
  return samples;
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}
