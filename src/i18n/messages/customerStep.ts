import { defineMessages } from '../defineMessages';

export const customerStep = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
