import { StatusBar } from 'expo-status-bar';

import type { PageTitleComponent } from './contracts';
import { useIsDark } from './theme';

export const PageTitle: PageTitleComponent = ({ dark }) => (
  <StatusBar style={useIsDark() || dark ? 'light' : 'dark'} />
);
