import { defineMessages } from '../defineMessages';

export const appraisals = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
