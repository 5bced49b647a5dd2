import { defineMessages } from '../defineMessages';

export const ledgerEntry = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
