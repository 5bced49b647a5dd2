import { defineMessages } from '../defineMessages';

export const devices = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
