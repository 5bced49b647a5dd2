import { defineMessages } from '../defineMessages';

export const syncErrors = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
