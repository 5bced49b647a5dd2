import { defineMessages } from '../defineMessages';

export const consentForm = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
