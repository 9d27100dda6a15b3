import type { CSSProperties } from 'react';

/** Covers the parent view, beneath the siblings that follow. */
export const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
