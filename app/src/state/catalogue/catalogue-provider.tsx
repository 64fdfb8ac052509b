import { usePrefetchQuery } from '@tanstack/react-query';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import {
  createBundledCatalogue,
  type BundledCatalogue,
} from '../../data/catalogue/bundled-catalogue';
import {
  createServerCatalogue,
  type Catalogues,
} from '../../data/catalogue/catalogue';
import { useDevices } from '../../devices/devices-context';
import { useRequiredContext } from '../../ui/use-required-context';
import { useTRPCClient } from '../connection/trpc';

type AppCatalogues = Catalogues & { bundled: BundledCatalogue };

const CataloguesContext = createContext<AppCatalogues | null>(null);

export function CatalogueProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { openCatalogueDatabase } = useDevices();
  const apiClient = useTRPCClient();
  const [bundled] = useState(() =>
    createBundledCatalogue(openCatalogueDatabase),
  );
  const catalogues = useMemo(
    () => ({ bundled, server: createServerCatalogue(apiClient) }),
    [bundled, apiClient],
  );

  // A browser downloads the file on first use, which must happen while it is online.
  usePrefetchQuery({
    queryKey: ['catalogue', 'preload'],
    queryFn: () => bundled.listPopularBooks(1),
  });

  return <CataloguesContext value={catalogues}>{children}</CataloguesContext>;
}

export function useCatalogues(): AppCatalogues {
  return useRequiredContext(CataloguesContext);
}
