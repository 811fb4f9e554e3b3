export const teamScreens = <></>;
