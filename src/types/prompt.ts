/** The parameters of a route that returns a result to `usePrompt`. */
export type PromptParams<Params = object> = Params & { promptId?: number };
