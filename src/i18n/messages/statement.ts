import { defineMessages } from '../defineMessages';

export const statement = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
