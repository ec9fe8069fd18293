/** Turns the strokes of a finger into an image. */
import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import { INK, WHITE } from '@/constants/tokens';
import type { PickedImage } from '@/lib/device/types';

export const STROKE_WIDTH = 3;
const SIGNATURE_SIZE = { width: 900, height: 400 };
const MARGIN = 30;
const MAX_SCALE = 3;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

/** Curves through the midpoints of the samples. A stroke of one point is a dot. */
export function buildPathData(strokes: readonly Stroke[]): string {
  return strokes
    .flatMap((stroke) =>
      stroke.map(({ x, y }, index) => {
        if (index === 0) return `M${x} ${y}l0.1 0`;
        const next = stroke[index + 1] ?? { x, y };
        return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      }),
    )
    .join('');
}

/** Returns a PNG data URI of `strokes`, centred and fitted, in ink on white in both themes. */
export function renderSignature(strokes: readonly Stroke[]): PickedImage {
  const { width, height } = SIGNATURE_SIZE;
  const path = Skia.Path.MakeFromSVGString(buildPathData(strokes));
  const surface = Skia.Surface.Make(width, height);
  if (!path || !surface) throw new Error('Skia could not create the signature path or surface.');

  const bounds = path.computeTightBounds();
  const scale = Math.min(
    MAX_SCALE,
    (width - 2 * MARGIN) / bounds.width,
    (height - 2 * MARGIN) / bounds.height,
  );
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(INK));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth((2 * STROKE_WIDTH) / scale);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(WHITE));
  canvas.translate(width / 2, height / 2);
  canvas.scale(scale, scale);
  canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
  canvas.drawPath(path, paint);
  const base64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.PNG);
  surface.dispose();
  return { uri: `data:image/png;base64,${base64}`, width, height };
}
