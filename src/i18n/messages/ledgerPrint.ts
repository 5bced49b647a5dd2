import { defineMessages } from '../defineMessages';

export const ledgerPrint = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
