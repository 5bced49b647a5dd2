import { defineMessages } from '../defineMessages';

export const billing = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
