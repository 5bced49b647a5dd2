import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useServices } from '../../../providers/RuntimeContext';
import { AppError } from '../../../utils/AppError';
import { completePurchase } from '../repository/completionRepository';
import type { UnfinishedPurchase } from '../repository/transactionRepository';
import { findMissingFields } from '../rules/completionChecks';
import { createPaymentSchema, type Payment, type PaymentFormValues } from '../rules/paymentForm';
import { useCustomerCorrection, type CustomerCorrection } from './useCustomerCorrection';

export type PaymentForm = UseFormReturn<PaymentFormValues, unknown, Payment>;

interface Completion {
  paymentForm: PaymentForm;
  correction: CustomerCorrection;
  complete: Action<[]>;
  scrollRef: RefObject<ScrollView | null>;
  trackPreciousMetalsLayout: (event: LayoutChangeEvent) => void;
}

export function useCompletion(purchase: UnfinishedPurchase): Completion {
  const { activeLines, appraisal, customer, transaction, verification } = purchase;
  const navigation = useNavigation();
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const preciousMetalsOffsetRef = useRef(0);
  const writeCompletion = useDatabaseWrite(completePurchase);
  const correction = useCustomerCorrection(customer);
  const allowLeaving = useDiscardGuard(correction.hasUnsavedInput);
  const paymentForm = useForm<PaymentFormValues, unknown, Payment>({
    resolver: zodResolver(createPaymentSchema(activeLines, verification.verifiedAt)),
    defaultValues: {
      paymentMethod: transaction.paymentMethod,
      bankAccount: customer.bankAccount ?? '',
      transactionPurpose: '',
      verificationTime: '',
    },
    reValidateMode: 'onBlur',
  });

  /** Saves pending corrections, or asks for missing fields. Returns whether completion may go on. */
  async function prepareCustomer(): Promise<boolean> {
    if (correction.isOpen) return correction.save();
    if (findMissingFields(customer).length === 0) return true;
    correction.open();
    return false;
  }

  async function submitPayment(payment: Payment): Promise<void> {
    const transactionId = await writeCompletion(appraisal.id, payment).catch((error: unknown) => {
      // The cause of a refusal and its remedy are at the top of the screen.
      if (error instanceof AppError) scrollRef.current?.scrollTo({ y: 0 });
      throw error;
    });
    haptics.notify('success');
    allowLeaving();
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs' },
        { name: 'TransactionDetail', params: { transactionId, isJustCompleted: true } },
      ],
    });
  }

  function trackPreciousMetalsLayout({ nativeEvent }: LayoutChangeEvent): void {
    preciousMetalsOffsetRef.current = nativeEvent.layout.y;
  }

  function revealErrors(errors: FieldErrors<PaymentFormValues>): void {
    haptics.notify('error');
    // Focus alone leaves the error text and the presets behind the footer.
    if (errors.transactionPurpose)
      scrollRef.current?.scrollTo({ y: preciousMetalsOffsetRef.current, animated: false });
  }

  const complete = useAction(async () => {
    if (await prepareCustomer()) await paymentForm.handleSubmit(submitPayment, revealErrors)();
    else haptics.notify('error');
  });

  return { paymentForm, correction, complete, scrollRef, trackPreciousMetalsLayout };
}
