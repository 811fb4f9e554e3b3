export const calendarScreens = <></>;
