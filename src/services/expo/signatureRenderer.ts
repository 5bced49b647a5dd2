import type { SignatureRenderer } from '../types';

/** `toDataURL` never calls back when the native view has been removed. */
const RENDER_TIMEOUT_MS = 10_000;

export const svgSignatureRenderer: SignatureRenderer = {
  renderPng: (svg) =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`Svg.toDataURL did not call back within ${RENDER_TIMEOUT_MS} ms`)),
        RENDER_TIMEOUT_MS,
      );
      svg.toDataURL((base64?: string) => {
        clearTimeout(timeout);
        if (base64) resolve(base64.replace(/\s/g, ''));
        else reject(new Error('Svg.toDataURL returned no image data'));
      });
    }),
};
