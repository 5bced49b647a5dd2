import type { MessageKey } from '../i18n/resources';

/** An expected refusal. `message` is for developers; `messageKey` names the text that users see. */
export class AppError extends Error {
  constructor(
    message: string,
    readonly messageKey: MessageKey,
    readonly messageValues: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}
