export const AppleButton = undefined;
