import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildSettings } from '@/config/build-settings';
import { Button, ButtonRow } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Benefits } from './benefits';
import { isLive, isPremium } from './entitlement';
import { RestoreCodeRows } from './restore-code-rows';
import { RestoreSheet } from './restore-sheet';
import { Showcase } from './showcase';
import { usePremium } from './store';
import { useRequest } from './use-request';
import { describeStanding } from './wording';

export function PremiumScreen(): ReactNode {
  const { t } = useLingui();
  const standing = usePremium((state) => state.standing);
  const subscriptionId = usePremium((state) => state.entitlement.subscriptionId);
  const { busy, result, send, show } = useRequest();
  const [enteringCode, setEnteringCode] = useState(false);
  const offered = !isLive(standing);

  const footer = (
    <>
      {result && <Notice tone={result.tone} message={t(result.message)} />}
      {offered && (
        <Button
          label={t`Subscribe`}
          icon="star"
          busy={busy === 'subscribe'}
          onPress={() => send('subscribe')}
        />
      )}
      <ButtonRow>
        <Button
          label={standing === 'pending' ? t`Check again` : t`Restore`}
          kind={offered ? 'quiet' : 'secondary'}
          busy={busy === 'recheck'}
          onPress={() => (subscriptionId ? send('recheck') : setEnteringCode(true))}
        />
        {isPremium(standing) && <Button label={t`Done`} onPress={goBack} />}
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t`Premium`} footer={footer}>
      <Showcase onAir={isPremium(standing)} />
      <Headline />
      {offered && <Price />}
      {offered && <Benefits />}
      {subscriptionId && (
        <RestoreCodeRows
          subscriptionId={subscriptionId}
          onEnterAnother={() => setEnteringCode(true)}
        />
      )}
      {!offered && <Benefits />}
      <RestoreSheet
        visible={enteringCode}
        onClose={() => setEnteringCode(false)}
        onRestored={() => show('answered')}
      />
    </Screen>
  );
}

function Headline(): ReactNode {
  const { t, i18n } = useLingui();
  const standing = usePremium((state) => state.standing);
  const validUntil = usePremium((state) => state.entitlement.validUntil);
  const dates = new Intl.DateTimeFormat(i18n.locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  const { title, detail } = describeStanding(
    standing,
    validUntil ? dates.format(new Date(validUntil)) : '',
  );
  return (
    <View style={styles.lines}>
      <Text role="heading" aria-level={2} variant="title" caps>
        {t(title)}
      </Text>
      {detail && <Text tone="muted">{t(detail)}</Text>}
    </View>
  );
}

function Price(): ReactNode {
  const { t, i18n } = useLingui();
  const { currency } = buildSettings;
  const price = new Intl.NumberFormat(i18n.locale, { style: 'currency', currency }).format(
    buildSettings.price,
  );
  return (
    <View>
      <Text variant="heading" tone="accent">{t`${price} a month`}</Text>
      <Text variant="small" tone="muted">
        {t`This app takes no money. Subscribe only asks for Premium to be switched on.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
});
