export const APP_NAME = 'Pet Camera';
