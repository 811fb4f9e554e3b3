import type { PromptParams } from './prompt';

export interface Choice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
}

/** A question whose answers are buttons. */
export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
}

/** A list of values, of which `selectedValue` is ticked. */
export interface OptionRequest<Value> {
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue?: Value;
}

export type ChoiceValue = string | number | boolean | null;

export type ChoiceRoutes = {
  Choice: PromptParams<ChoiceRequest<ChoiceValue>>;
  OptionPicker: PromptParams<OptionRequest<ChoiceValue>>;
};

export type ChoiceResults = {
  Choice: ChoiceValue;
  OptionPicker: ChoiceValue;
};
