import { defineMessages } from '../defineMessages';

export const exports = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
