export const reportScreens = <></>;
