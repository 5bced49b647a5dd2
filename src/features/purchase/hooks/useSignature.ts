import { useCallback, useState } from 'react';
import type { Stroke } from '../rules/signatureStrokes';

export interface Signature {
  strokes: Stroke[];
  /** Keeps its identity between renders. */
  addStroke: (stroke: Stroke) => void;
  clear: () => void;
}

/** Holds the finished strokes, and clears them when `contentKey`, which identifies the signed content, changes. */
export function useSignature(contentKey: string): Signature {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [signedContentKey, setSignedContentKey] = useState(contentKey);
  if (contentKey !== signedContentKey) {
    setSignedContentKey(contentKey);
    setStrokes([]);
  }
  const addStroke = useCallback((stroke: Stroke) => setStrokes((previous) => [...previous, stroke]), []);
  return { strokes, addStroke, clear: () => setStrokes([]) };
}
