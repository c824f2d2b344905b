import oswald from '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf';

export const DISPLAY_FONT = 'Oswald-SemiBold';

export const INTERFACE_FONTS = { [DISPLAY_FONT]: oswald };
