import { defineMessages } from '../defineMessages';

export const quote = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
