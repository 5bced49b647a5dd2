import { defineMessages } from '../defineMessages';

export const applicant = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
