/** In density-independent pixels from the top left corner of the signature pad. */
export interface Point {
  x: number;
  y: number;
}
export type Stroke = Point[];

/** Taps, and the drift of a finger during them, total less than this length. */
const MIN_SIGNATURE_LENGTH = 30;

function measureStroke(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

export function isSignature(strokes: Stroke[]): boolean {
  return strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) >= MIN_SIGNATURE_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data of quadratic curves through the midpoints. A single point draws a dot with a round cap. */
export function buildStrokePath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    const curve = `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    return index === 0 ? `M${formatPoint(point)}${curve}` : curve;
  });
  return commands.join('');
}
