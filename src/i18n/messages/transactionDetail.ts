import { defineMessages } from '../defineMessages';

export const transactionDetail = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
