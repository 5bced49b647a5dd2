import { defineMessages } from '../defineMessages';

export const documents = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
