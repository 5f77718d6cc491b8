import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useConfirmation } from '../context/ConfirmContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import { getTestedStatus, testService } from '../services/remote/probeService';
import {
  createServiceFormSchema,
  type ServiceForm,
} from '../services/remote/serviceForm';
import {
  removeServiceKey,
  saveServiceSettings,
  type ServiceSettings,
} from '../services/remote/serviceSettings';
import type { ServiceKind } from '../types/remote';
import {
  useCancellableMutation,
  type CancellableMutation,
} from './useCancellableMutation';
import { useRootNavigation } from './useRootNavigation';

interface ServiceFormState {
  form: UseFormReturn<ServiceForm>;
  /** The test of the current values. Editing a field clears it. */
  test: CancellableMutation<ServiceForm, void>;
  isSaving: boolean;
  runTest: () => void;
  /** Saves the values and leaves the screen. */
  saveForm: () => void;
  removeKey: () => void;
}

export function useServiceForm(
  service: ServiceKind,
  savedSettings: ServiceSettings,
): ServiceFormState {
  const context = useServices();
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const { address, model, voiceId } = savedSettings;
  const form = useForm<ServiceForm>({
    defaultValues: { address, key: '', model, voiceId },
    resolver: zodResolver(createServiceFormSchema(service, savedSettings)),
    reValidateMode: 'onSubmit',
  });
  const test = useCancellableMutation((values: ServiceForm, signal) =>
    testService(context, service, values, signal),
  );
  const isTested = test.status === 'success' || test.status === 'error';
  const save = useMutation({
    mutationFn: (values: ServiceForm) =>
      saveServiceSettings(
        context,
        service,
        values,
        isTested ? getTestedStatus(test.error) : undefined,
      ),
    onSuccess: () => showToast('Saved'),
    onError: showErrorToast,
  });

  const cancelTest = test.cancel;
  useEffect(() => {
    const subscription = form.watch((_, { name }) => {
      cancelTest();
      form.clearErrors(name);
    });
    return subscription.unsubscribe;
  }, [form, cancelTest]);

  usePreventRemove(
    form.formState.isDirty && !save.isSuccess,
    async ({ data }) => {
      const shouldDiscard = await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (shouldDiscard) {
        navigation.dispatch(data.action);
      }
    },
  );

  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, save.isSuccess]);

  async function removeKey(): Promise<void> {
    const shouldRemove = await requestConfirmation({
      title: 'Remove this key?',
      message: 'Nothing will be sent to this server until you add a key again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (shouldRemove) {
      cancelTest();
      await removeServiceKey(context, service).then(
        () => showToast('Key removed'),
        showErrorToast,
      );
    }
  }

  return {
    form,
    test,
    isSaving: save.isPending,
    runTest: form.handleSubmit(values => test.start(values)),
    saveForm: form.handleSubmit(values => save.mutate(values)),
    removeKey,
  };
}
