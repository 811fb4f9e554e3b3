export const voiceScreens = <></>;
