import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toBuffer, type RenderOptions } from 'bwip-js/node';
import { PNG } from 'pngjs';
import { test } from './fixtures';
import { getJourneyLaunchOptions } from './launch-options';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

/** Returns a `test` whose browser has a camera that films `barcode`. */
export function createCameraTest(barcode: RenderOptions) {
  return test.extend({
    permissions: ['camera'],
    launchOptions: async ({ launchOptions }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'fake-camera-'));
      const videoPath = path.join(directory, 'barcode.y4m');
      await writeFile(videoPath, await renderVideo(barcode));
      await use({
        ...launchOptions,
        ...getJourneyLaunchOptions([
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      });
      await rm(directory, { recursive: true });
    },
  });
}

/** Renders one greyscale YUV4MPEG2 frame with the barcode in its centre. */
async function renderVideo(barcode: RenderOptions) {
  const image = PNG.sync.read(
    await toBuffer({ scale: 3, backgroundcolor: 'FFFFFF', ...barcode }),
  );
  const left = Math.floor((FRAME_WIDTH - image.width) / 2);
  const top = Math.floor((FRAME_HEIGHT - image.height) / 2);

  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      luma[(top + y) * FRAME_WIDTH + left + x] = image.data.readUInt8(
        (y * image.width + x) * 4,
      );
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([
    Buffer.from(header),
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}
