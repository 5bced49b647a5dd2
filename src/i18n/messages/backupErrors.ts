import { defineMessages } from '../defineMessages';

export const backupErrors = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
