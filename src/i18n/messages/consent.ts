import { defineMessages } from '../defineMessages';

export const consent = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
