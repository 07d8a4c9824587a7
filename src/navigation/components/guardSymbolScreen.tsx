import type { ReactNode } from 'react';
import { EmptyView } from '../../components';
import { CrashBoundary, PlainPage } from './CrashBoundary';

interface Layout {
  route: { params: { symbol: string } };
  children: ReactNode;
}

/** For screens that a link can open. One that is already open starts afresh when a link changes its symbol. */
export function guardSymbolScreen({ route, children }: Layout) {
  const { symbol } = route.params;
  return symbol ? (
    <CrashBoundary key={symbol} Frame={PlainPage}>
      {children}
    </CrashBoundary>
  ) : (
    <PlainPage>
      <EmptyView
        icon="link-variant-off"
        title="This link has no symbol"
        message="Symbols look like AAPL, SAP.DE or EUR/USD. Go back and search for the one you want."
      />
    </PlainPage>
  );
}
