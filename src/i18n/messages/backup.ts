import { defineMessages } from '../defineMessages';

export const backup = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
