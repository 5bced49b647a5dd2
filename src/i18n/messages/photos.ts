import { defineMessages } from '../defineMessages';

export const photos = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
