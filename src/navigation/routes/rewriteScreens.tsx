export const rewriteScreens = <></>;
