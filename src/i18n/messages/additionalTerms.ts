import { defineMessages } from '../defineMessages';

export const additionalTerms = defineMessages({ en: {}, ja: {}, 'zh-Hans': {}, vi: {} });
