// Synthesizes the reminder sounds: WAV for iOS, MP3 for Android. Requires ffmpeg with libmp3lame.
const { execFileSync, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const WAV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/sounds');
const MP3_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main/res/raw');
const SAMPLE_RATE_HZ = 44100;
const TARGET_LOUDNESS_LUFS = -14.5;
const MAX_PEAK_DBFS = -1;
const LEADING_SILENCE_SECONDS = 0.05;
const FADE_OUT_SECONDS = 0.4;
const FLOAT_PCM_INPUT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', 'pipe:0'];

// Each partial is [frequency ratio, amplitude, decay time constant in seconds].
// Each note is [onset in seconds, MIDI pitch]. Pitches 72 to 91 span 523 to 1568 Hz.
// prettier-ignore
const SOUNDS = {
  chime: {
    durationSeconds: 3.2,
    attackSeconds: 0.005,
    partials: [[1, 1, 0.6], [1.003, 0.25, 0.7], [2, 0.25, 0.35], [2.76, 0.12, 0.18]],
    notes: [[0, 84], [0.4, 79], [0.8, 88]],
  },
  marimba: {
    durationSeconds: 2.4,
    attackSeconds: 0.004,
    partials: [[1, 1, 0.17], [4, 0.22, 0.04]],
    notes: [[0, 74], [0.16, 81], [0.32, 78], [0.48, 81], [1, 74], [1.16, 81], [1.32, 78], [1.48, 86]],
  },
  harp: {
    durationSeconds: 3,
    attackSeconds: 0.006,
    partials: [[1, 1, 0.5], [2, 0.4, 0.28], [3, 0.16, 0.15], [4, 0.06, 0.08]],
    notes: [[0, 72], [0.12, 77], [0.24, 79], [0.36, 81], [0.48, 84], [0.6, 86], [0.84, 89]],
  },
  droplet: {
    durationSeconds: 2.3,
    attackSeconds: 0.006,
    glide: { depth: 0.4, timeConstantSeconds: 0.03 },
    partials: [[1, 1, 0.11], [2, 0.08, 0.05]],
    notes: [[0, 86], [0.24, 83], [0.48, 91], [1.1, 86], [1.34, 83], [1.58, 91]],
  },
  beacon: {
    durationSeconds: 3.4,
    attackSeconds: 0.04,
    partials: [[1, 1, 0.16], [2, 0.35, 0.14], [3, 0.25, 0.12]],
    notes: [[0, 72], [0.22, 79], [1.1, 72], [1.32, 79], [2.2, 72], [2.42, 79]],
  },
};

/** Returns a raised-cosine gain that rises from 0 to 1 as `progress` goes from 0 to 1. */
function computeFadeGain(progress) {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function computeNoteSample({ attackSeconds, partials, glide }, midiPitch, seconds) {
  const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12);
  // The integral of a frequency that starts `depth` below the pitch and converges exponentially.
  const glideDelaySeconds = glide
    ? glide.depth * glide.timeConstantSeconds * (1 - Math.exp(-seconds / glide.timeConstantSeconds))
    : 0;
  const phase = 2 * Math.PI * frequencyHz * (seconds - glideDelaySeconds);
  let sample = 0;
  for (const [ratio, amplitude, decaySeconds] of partials) {
    sample += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(ratio * phase);
  }
  return sample * computeFadeGain(seconds / attackSeconds);
}

function synthesizeSamples(sound) {
  const length = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  return Float32Array.from({ length }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const [onsetSeconds, midiPitch] of sound.notes) {
      const noteSeconds = seconds - LEADING_SILENCE_SECONDS - onsetSeconds;
      if (noteSeconds > 0) {
        sample += computeNoteSample(sound, midiPitch, noteSeconds);
      }
    }
    return sample * computeFadeGain((sound.durationSeconds - seconds) / FADE_OUT_SECONDS);
  });
}

/** Returns the EBU R 128 integrated loudness and the true peak of `samples`. */
function measureLevels(samples) {
  const { stderr, status, error } = spawnSync(
    'ffmpeg',
    [...FLOAT_PCM_INPUT, '-af', 'ebur128=peak=true', '-f', 'null', '-'],
    { input: samples, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`ffmpeg failed to measure loudness: ${stderr || error.message}`);
  }
  const [, loudness, peak] = stderr.match(/Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s);
  return { loudnessLufs: Number(loudness), peakDbfs: Number(peak) };
}

function encodeSamples(samples, gainDb, codecArguments, outputPath) {
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  const outputArguments = ['-af', `volume=${gainDb}dB`, ...codecArguments, '-bitexact', outputPath];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...FLOAT_PCM_INPUT, ...outputArguments], {
    input: samples,
  });
}

for (const [soundId, sound] of Object.entries(SOUNDS)) {
  const samples = synthesizeSamples(sound);
  const { loudnessLufs, peakDbfs } = measureLevels(samples);
  const gainDb = TARGET_LOUDNESS_LUFS - loudnessLufs;
  const outputPeakDbfs = peakDbfs + gainDb;
  if (outputPeakDbfs > MAX_PEAK_DBFS) {
    throw new Error(`${soundId}: true peak ${outputPeakDbfs} dBFS exceeds ${MAX_PEAK_DBFS} dBFS`);
  }
  const wavPath = path.join(WAV_DIRECTORY, `${soundId}.wav`);
  const mp3Path = path.join(MP3_DIRECTORY, `${soundId}.mp3`);
  encodeSamples(samples, gainDb, ['-c:a', 'pcm_s16le'], wavPath);
  encodeSamples(samples, gainDb, ['-c:a', 'libmp3lame', '-b:a', '96k'], mp3Path);
  console.log(`${soundId}: ${sound.durationSeconds} s, peak ${outputPeakDbfs.toFixed(1)} dBFS`);
}
