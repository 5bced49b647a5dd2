import { defineMessages } from '../defineMessages';

export const transactions = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
