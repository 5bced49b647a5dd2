import type { ErrorBody, Refusal } from './types';

/** The server answered with its error shape. */
export class ApiError extends Error {
  readonly code: string;
  readonly serverTime: string;
  readonly refusals: Refusal[];

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.serverTime = body.serverTime;
    this.refusals = body.refusals ?? [];
  }
}
