import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

// Leaves room under the 600 kB limit for the container and for rate control error.
const TARGET_BYTES = 555_000;

async function runFfmpeg(options, outputPath, inputChunks = []) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`-${name}`, value]);
  const ffmpeg = spawn('ffmpeg', ['-y', '-loglevel', 'error', ...optionArguments, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(inputChunks, ffmpeg.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} while writing ${outputPath}.`);
  }
}

/** Encodes an iterable of RGBA `frames` as H.264, in two passes so that the size is predictable. */
export async function encodeVideo({
  frames,
  width,
  height,
  frameRate,
  durationSeconds,
  outputPath,
}) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'porchlight-video-'));
  const losslessPath = path.join(temporaryDirectory, 'lossless.mkv');
  const losslessOptions = {
    f: 'rawvideo',
    pixel_format: 'rgba',
    video_size: `${width}x${height}`,
    framerate: frameRate,
    i: 'pipe:0',
    vf: 'scale=out_color_matrix=bt709,format=yuv420p',
    vcodec: 'libx264',
    preset: 'ultrafast',
    qp: 0,
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
  };
  const passOptions = {
    i: losslessPath,
    vcodec: 'libx264',
    preset: 'slow',
    tune: 'animation',
    level: '3.1',
    'b:v': Math.floor((TARGET_BYTES * 8) / durationSeconds),
    passlogfile: path.join(temporaryDirectory, 'pass'),
    movflags: '+faststart',
  };
  try {
    await runFfmpeg(losslessOptions, losslessPath, frames);
    await runFfmpeg({ ...passOptions, pass: 1 }, path.join(temporaryDirectory, 'first-pass.mp4'));
    await runFfmpeg({ ...passOptions, pass: 2 }, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
