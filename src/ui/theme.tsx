import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Palette } from './tokens';

const OnStageContext = createContext(false);

/** Keeps everything inside it dark, as footage and stages always are. */
export function OnStage({ children }: { children: ReactNode }): ReactNode {
  return <OnStageContext value>{children}</OnStageContext>;
}

export function useIsDark(): boolean {
  const onStage = use(OnStageContext);
  return useColorScheme() === 'dark' || onStage;
}

export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
