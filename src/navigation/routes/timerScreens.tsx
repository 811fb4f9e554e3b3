export const timerScreens = <></>;
