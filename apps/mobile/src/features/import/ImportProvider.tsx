import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDatabase } from '@/db/DatabaseContext';
import { useServices } from '@/services/ServicesContext';
import { useRequiredContext } from '@/useRequiredContext';

import { createImportStore, type ImportState, type ImportStore } from './importStore';

const ImportStoreContext = createContext<ImportStore | null>(null);

/** Owns the account's running import, and stops it on sign-out. */
export function ImportProvider({ children }: PropsWithChildren): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const [store] = useState(() =>
    createImportStore({ ...services, database, readPdfPages: services.pdf.readWords }),
  );
  useEffect(() => store.getState().stopImport, [store]);
  return <ImportStoreContext value={store}>{children}</ImportStoreContext>;
}

export function useImportState<Value>(selectValue: (state: ImportState) => Value): Value {
  return useStore(useRequiredContext(ImportStoreContext, 'ImportProvider'), selectValue);
}
