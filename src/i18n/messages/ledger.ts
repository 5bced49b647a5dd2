import { defineMessages } from '../defineMessages';

export const ledger = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
