import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetStage } from './art/pet-stage';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, stage } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Stands in the spotlight of an empty stage, unless there is `art`. */
  icon?: IconName;
  art?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is missing, blocked or broken. */
export function EmptyState({ title, message, icon, art, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      {art ??
        (icon && (
          <PetStage guests={[]} height={168}>
            <View style={styles.prop}>
              <Icon name={icon} size={56} color={stage.cream} />
            </View>
          </PetStage>
        ))}
      <View style={styles.stack}>
        <Text role="heading" aria-level={2} variant="title" caps center>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" center>
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View style={styles.stack}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingVertical: space.l },
  prop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xl },
  stack: { gap: space.s },
});
