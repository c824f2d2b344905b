import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { layout } from './layout';
import { Reveal } from './motion';
import { Notice, type NoticeProps } from './notice';
import { space } from './tokens';

const STAY_MS = { info: 5000, success: 3500, error: 8000 };

const useToast = create<{ toast?: Required<NoticeProps> }>(() => ({}));

const hideToast = (): void => useToast.setState({ toast: undefined });

export function showToast(message: string, tone: NoticeProps['tone'] = 'info'): void {
  useToast.setState({ toast: { message, tone } });
}

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, STAY_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  return (
    <View style={[styles.host, { top: top + space.huge + space.l }]}>
      <Reveal key={toast.message} from="left" style={layout.column}>
        <Notice {...toast} />
      </Reveal>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
