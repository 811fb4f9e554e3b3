export type VoiceRoutes = Record<never, never>;

export type VoiceResults = Record<never, never>;
