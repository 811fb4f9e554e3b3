import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceRequest, ChoiceValue, OptionRequest } from '../types/choiceRoutes';
import { usePrompt } from './usePrompt';

interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question with a button for each choice. Dismissal gives undefined. */
export function useChoice() {
  const openPrompt = usePrompt();
  return useCallback(
    async <const Value extends ChoiceValue>(request: ChoiceRequest<Value>) => {
      const result = await openPrompt('Choice', request);
      return request.choices.find((choice) => choice.value === result)?.value;
    },
    [openPrompt],
  );
}

/** Returns a function that lets the user pick from a list. Dismissal gives undefined. */
export function useOptionPicker() {
  const openPrompt = usePrompt();
  return useCallback(
    async <const Value extends ChoiceValue>(request: OptionRequest<Value>) => {
      const result = await openPrompt('OptionPicker', request);
      return request.options.find((option) => option.value === result)?.value;
    },
    [openPrompt],
  );
}

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const askChoice = useChoice();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
      const isConfirmed = await askChoice<boolean>({
        title,
        message,
        choices: [
          { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
          { value: false, label: cancelLabel ?? t('common.cancel') },
        ],
      });
      return isConfirmed === true;
    },
    [askChoice, t],
  );
}
