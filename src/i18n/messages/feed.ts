import { defineMessages } from '../defineMessages';

export const feed = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
