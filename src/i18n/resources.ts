import type { ParseKeys } from 'i18next';
import type { Language } from '../constants/languages';
import { additionalTerms } from './messages/additionalTerms';
import { applicant } from './messages/applicant';
import { appraisals } from './messages/appraisals';
import { backup } from './messages/backup';
import { backupErrors } from './messages/backupErrors';
import { billing } from './messages/billing';
import { common } from './messages/common';
import { completion } from './messages/completion';
import { consent } from './messages/consent';
import { consentClauses } from './messages/consentClauses';
import { consentForm } from './messages/consentForm';
import { customerForm } from './messages/customerForm';
import { customerStep } from './messages/customerStep';
import { customers } from './messages/customers';
import { devices } from './messages/devices';
import { documents } from './messages/documents';
import { editor } from './messages/editor';
import { errors } from './messages/errors';
import { exports } from './messages/exports';
import { feed } from './messages/feed';
import { join } from './messages/join';
import { ledger } from './messages/ledger';
import { ledgerEntry } from './messages/ledgerEntry';
import { ledgerPrint } from './messages/ledgerPrint';
import { onboarding } from './messages/onboarding';
import { photos } from './messages/photos';
import { pin } from './messages/pin';
import { quote } from './messages/quote';
import { settings } from './messages/settings';
import { shop } from './messages/shop';
import { statement } from './messages/statement';
import { sync } from './messages/sync';
import { syncErrors } from './messages/syncErrors';
import { terms } from './messages/terms';
import { transactionDetail } from './messages/transactionDetail';
import { transactions } from './messages/transactions';

const SECTIONS = {
  additionalTerms,
  applicant,
  appraisals,
  backup,
  backupErrors,
  billing,
  common,
  completion,
  consent,
  consentClauses,
  consentForm,
  customerForm,
  customerStep,
  customers,
  devices,
  documents,
  editor,
  errors,
  exports,
  feed,
  join,
  ledger,
  ledgerEntry,
  ledgerPrint,
  onboarding,
  photos,
  pin,
  quote,
  settings,
  shop,
  statement,
  sync,
  syncErrors,
  terms,
  transactionDetail,
  transactions,
};

type EnglishMessages = { [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}

export type MessageKey = ParseKeys;

export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(SECTIONS).map(([name, section]) => [name, section[language]]));
}
