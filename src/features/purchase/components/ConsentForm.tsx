import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import type Svg from 'react-native-svg';
import { Divider } from '../../../components/layout/Divider';
import { Page } from '../../../components/layout/Page';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import type { SignatureSkipReason } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useServices } from '../../../providers/RuntimeContext';
import { useSignature } from '../hooks/useSignature';
import {
  recordConsent,
  type SignatureResult,
  type UnfinishedPurchase,
} from '../repository/transactionRepository';
import { buildConsentContent } from '../rules/consentText';
import {
  invoiceDeclarationSchema,
  type InvoiceDeclaration,
  type InvoiceDeclarationInput,
} from '../rules/invoiceDeclaration';
import { isSignature } from '../rules/signatureStrokes';
import { ConsentSummary } from './ConsentSummary';
import { ConsentTerms } from './ConsentTerms';
import { InvoiceDeclarationFields } from './InvoiceDeclarationFields';
import { SignatureDiscardGuard } from './SignatureDiscardGuard';
import { SignaturePad } from './SignaturePad';

const SKIP_OPTIONS: { reason: SignatureSkipReason; icon: IconName }[] = [
  { reason: 'verbal', icon: 'chatbubble-ellipses-outline' },
  { reason: 'none', icon: 'remove-circle-outline' },
];

interface ConsentFormProps {
  purchase: UnfinishedPurchase;
  header: ReactNode;
  /** Set in applicant mode, where the signature cannot be skipped. */
  sellerLanguage?: Language;
  onConsented?: () => unknown;
  /** Shown above the summary. */
  children?: ReactNode;
}

/** The whole consent page, for staff and for applicant mode. */
export function ConsentForm(props: ConsentFormProps): ReactElement {
  const { purchase, header, sellerLanguage, onConsented, children } = props;
  const { customer, shop, transaction } = purchase;
  const { t } = useTranslation();
  const { signatureRenderer, haptics } = useServices();
  const writeConsent = useDatabaseWrite(recordConsent);
  const scrollRef = useRef<ScrollView>(null);
  const svgRef = useRef<Svg>(null);
  const [isSkipSheetOpen, setIsSkipSheetOpen] = useState(false);
  const [isSignatureValidated, setIsSignatureValidated] = useState(false);
  const content = buildConsentContent(purchase);
  const signature = useSignature(JSON.stringify(content));
  const form = useForm<InvoiceDeclarationInput, unknown, InvoiceDeclaration>({
    resolver: zodResolver(invoiceDeclarationSchema),
    mode: 'onTouched',
    values: { answer: customer.invoiceNumber ? 'yes' : 'no', invoiceNumber: customer.invoiceNumber ?? '' },
  });
  const canSkip = sellerLanguage === undefined;
  const isSigned = isSignature(signature.strokes);

  async function saveConsent(declaration: InvoiceDeclaration, result: SignatureResult): Promise<void> {
    await writeConsent(transaction.appraisalId, { ...content, ...declaration }, result);
    await onConsented?.();
  }

  async function saveSignedConsent(declaration: InvoiceDeclaration): Promise<void> {
    Keyboard.dismiss();
    if (isSigned && svgRef.current) {
      await saveConsent(declaration, { signaturePng: await signatureRenderer.renderPng(svgRef.current) });
      return;
    }
    setIsSignatureValidated(true);
    haptics.notify('error');
    scrollRef.current?.scrollToEnd();
  }

  const submitConsent = useAction((skipReason?: SignatureSkipReason) =>
    form.handleSubmit((declaration) =>
      skipReason ? saveConsent(declaration, { skipReason }) : saveSignedConsent(declaration),
    )(),
  );

  function openSkipSheet(): void {
    Keyboard.dismiss();
    setIsSkipSheetOpen(true);
  }

  const signatureLabel = t('terms.field.signature');
  const signatureError = t(canSkip ? 'consent.signature.requiredOrSkip' : 'consent.signature.required');
  const footer = (
    <>
      <Button
        label={t('consent.confirm')}
        isLoading={submitConsent.isRunning}
        onPress={() => submitConsent.run()}
      />
      {canSkip && (
        <Button
          label={t('consent.skip')}
          variant="link"
          isCompact
          onPress={() => form.handleSubmit(openSkipSheet)()}
        />
      )}
    </>
  );

  return (
    <Page header={header} footer={footer} scrollRef={scrollRef}>
      {children}
      <ConsentSummary purchase={purchase} />
      <Card>
        <ConsentTerms
          documentLanguage={transaction.docLang}
          sellerLanguage={sellerLanguage ?? customer.inputLang}
          additionalTerms={shop.additionalTerms}
        />
        <Divider />
        <FormProvider {...form}>
          <InvoiceDeclarationFields />
        </FormProvider>
      </Card>
      <SignaturePad
        title={canSkip ? t('common.optional', { label: signatureLabel }) : signatureLabel}
        signature={signature}
        svgRef={svgRef}
        error={isSignatureValidated && !isSigned ? signatureError : null}
      />
      {canSkip && <SignatureDiscardGuard isSigned={isSigned} />}
      {isSkipSheetOpen && (
        <ActionSheet
          title={t('consent.skipTitle')}
          actions={SKIP_OPTIONS.map(({ reason, icon }) => ({
            label: t(`terms.skipReason.${reason}`),
            icon,
            onPress: () => submitConsent.run(reason),
          }))}
          onClose={() => setIsSkipSheetOpen(false)}
        />
      )}
    </Page>
  );
}
