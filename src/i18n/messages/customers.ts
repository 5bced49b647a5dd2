import { defineMessages } from '../defineMessages';

export const customers = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
