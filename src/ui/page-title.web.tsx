import { useLingui } from '@lingui/react';
import Head from 'expo-router/head';

import { APP_NAME } from './app-name';
import type { PageTitleComponent } from './contracts';
import { useColors } from './theme';
import { stage } from './tokens';

export const PageTitle: PageTitleComponent = ({ title, dark }) => {
  const { i18n } = useLingui();
  const { ground } = useColors();
  return (
    <Head>
      <html lang={i18n.locale} />
      <title>{`${title} · ${APP_NAME}`}</title>
      <meta name="theme-color" content={dark ? stage.night : ground} />
    </Head>
  );
};
