import { defineMessages } from '../defineMessages';

export const join = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
