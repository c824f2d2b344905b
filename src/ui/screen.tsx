import { useLingui } from '@lingui/react/macro';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { layout } from './layout';
import { PageTitle } from './page-title';
import { Text } from './text';
import { OnStage, useColors } from './theme';
import { space } from './tokens';

interface ScreenProps {
  title: string;
  back?: boolean;
  onBack?: () => void;
  /** Icon buttons for the end of the header. */
  actions?: ReactNode;
  /** The main action, which stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that fills the screen or scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  dark?: boolean;
  /** Removes the content column's maximum width. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({ dark, ...props }: ScreenProps): ReactNode {
  const page = <Page {...props} />;
  return dark ? <OnStage>{page}</OnStage> : page;
}

function Page({
  footer,
  scroll = true,
  scrollRef,
  wide,
  children,
  ...header
}: ScreenProps): ReactNode {
  const column = [layout.column, wide && styles.wide];
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: useColors().ground }]}>
      <PageTitle title={header.title} />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={column}>
          <Header {...header} />
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a page that has only text.
            tabIndex={Platform.select({ web: 0 } as const)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, layout.fill]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

function Header({ title, back = true, onBack = goBack, actions }: ScreenProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      {back && <IconButton icon="back" label={t`Back`} onPress={onBack} style={styles.back} />}
      <Text role="heading" variant={back ? 'heading' : 'title'} caps style={layout.fill}>
        {title}
      </Text>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: '100%' },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  // Icons line up with the content's edges, and their larger targets reach into the margin.
  back: { marginLeft: -space.m },
  actions: { flexDirection: 'row', gap: space.xs, marginRight: -space.s },
  scrolled: { flexGrow: 1, gap: space.l, paddingTop: space.xs, paddingBottom: space.l },
  footer: { gap: space.s, paddingTop: space.s, paddingBottom: space.l },
});
