import { NavigationContainerRefContext, StackActions, type Route } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { getChangedFields } from '../domain/changes/editableFields';
import type { PromptParams } from '../types/prompt';
import type { PromptResults, RootRoutes } from '../types/routes';
import { useCloseRoute } from './useCloseRoute';
import { useRequiredContext } from './useRequiredContext';

type OpenPrompt = <Name extends keyof PromptResults>(
  name: Name,
  params: RootRoutes[Name],
) => Promise<PromptResults[Name] | undefined>;

// Route parameters must be serialisable, so a prompt carries an id and its resolver stays here.
const resolvers = new Map<number | undefined, (result: unknown) => void>();
let promptCount = 0;

function registerResolver(resolve: (result: unknown) => void): number {
  promptCount += 1;
  resolvers.set(promptCount, resolve);
  return promptCount;
}

function isSamePrompt(
  route: Route<string> | undefined,
  name: string,
  params: object = {},
): boolean {
  return (
    route?.name === name && Object.keys(getChangedFields(route.params ?? {}, params)).length === 0
  );
}

/**
 * Returns a function that opens a route and resolves with its result, or undefined on dismissal.
 * Repeating the prompt that is already showing, as a double tap does, resolves to undefined at once.
 */
export function usePrompt(): OpenPrompt {
  // The container outlives the caller's screen, so a toast's action can open a prompt too.
  const container = useRequiredContext(
    NavigationContainerRefContext,
    'NavigationContainerRefContext',
  );
  return useCallback<OpenPrompt>(
    (name, params) =>
      new Promise((resolve) => {
        if (isSamePrompt(container.getCurrentRoute(), name, params)) {
          resolve(undefined);
          return;
        }
        const promptId = registerResolver(resolve as (result: unknown) => void);
        Keyboard.dismiss();
        container.dispatch(StackActions.push(name, { ...params, promptId }));
      }),
    [container],
  );
}

/** Returns a function that closes the prompt `route` with a result. Every prompt route calls it. */
export function usePromptReply<Name extends keyof PromptResults>(route: {
  name: Name;
  params?: PromptParams;
}): (result?: PromptResults[Name]) => void {
  const closeRoute = useCloseRoute();
  const resultRef = useRef<PromptResults[Name] | undefined>(undefined);
  const promptId = route.params?.promptId;

  // The browser's Forward button can restore a prompt whose caller already has its answer.
  useEffect(() => {
    if (promptId !== undefined && !resolvers.has(promptId)) closeRoute();
  }, [promptId, closeRoute]);

  // Resolving on unmount also covers Android's back button and the browser's.
  useEffect(
    () => () => {
      resolvers.get(promptId)?.(resultRef.current);
      resolvers.delete(promptId);
    },
    [promptId],
  );

  return useCallback(
    (result) => {
      resultRef.current = result;
      closeRoute();
    },
    [closeRoute],
  );
}
