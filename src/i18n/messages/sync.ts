import { defineMessages } from '../defineMessages';

export const sync = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
