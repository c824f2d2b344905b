import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

export type Catalogue = Awaited<ReturnType<typeof getCatalogs>>[number];

/** One catalogue for each feature, and one that src/ui and src/i18n share. */
export function openCatalogues(): Promise<Catalogue[]> {
  return getCatalogs(getConfig());
}

export function nameOf(catalogue: Catalogue): string {
  return catalogue.name ?? 'shared';
}
