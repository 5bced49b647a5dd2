import type { Page } from '@playwright/test';
import type { Faults } from '../../dev/standIns/faults';
import type { Language } from '../../src/constants/languages';
import { getTranslator } from '../../src/i18n';

export const LOCALES: Record<Language, string> = {
  ja: 'ja-JP',
  en: 'en-US',
  'zh-Hans': 'zh-CN',
  vi: 'vi-VN',
};

export type PreviewApp = ReturnType<typeof createPreviewApp>;

/** Drives the browser preview by roles and labels. Hidden screens stay in the DOM, so only visible matches count. */
export function createPreviewApp(page: Page, language: Language = 'en') {
  const getControl = (name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const getField = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

  return {
    page,
    language,
    t: getTranslator(language),
    getControl,
    getField,
    getText,
    /** `scenario` names an entry in dev/sampleData/scenarios.ts. Without it, the app starts at onboarding. */
    async open(scenario = '', faults: Faults = {}) {
      await page.goto(`/?${new URLSearchParams({ scenario, faults: JSON.stringify(faults) })}`);
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },
    press: (name: string | RegExp, role?: 'button' | 'radio' | 'tab') => getControl(name, role).click(),
    async typeText(label: string | RegExp, text: string) {
      // A formatted field replaces its value on focus, which would discard the selection that `fill` makes.
      await getField(label).focus();
      await getField(label).fill(text);
    },
    async selectOption(label: string, optionLabel: string) {
      await getField(label).click();
      await page.getByTestId(optionLabel).click();
    },
    setFaults: (faults: Faults) =>
      page.evaluate((values) => void Object.assign((window as any).mekiki.faults, values), faults),
  };
}
