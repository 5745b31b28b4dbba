import type { ReactElement } from 'react';
import { QueryFallback, type QueryStatus } from '../feedback/QueryView';
import { Screen } from './Screen';

interface QueryFallbackScreenProps {
  title: string;
  query: QueryStatus;
}

/** Shown in place of a screen that cannot render until `query` has data. */
export function QueryFallbackScreen({ title, query }: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen title={title} body="scroll">
      <QueryFallback query={query} />
    </Screen>
  );
}
