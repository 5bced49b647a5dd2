import { defineMessages } from '../defineMessages';

export const completion = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
