import type { Refusal } from '../../src/services/api/types';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly refusals?: Refusal[],
  ) {
    super(code);
  }
}
