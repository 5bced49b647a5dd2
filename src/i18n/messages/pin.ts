import { defineMessages } from '../defineMessages';

export const pin = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
