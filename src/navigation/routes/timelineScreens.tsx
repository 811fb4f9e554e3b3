export const timelineScreens = <></>;
