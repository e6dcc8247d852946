import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { ApiContext, useServices } from '../hooks/contexts';
import { createApiClient } from '../services/api';
import { createQueryClient } from '../services/queryClient';
import { setIsOnline } from '../store/connectionStore';

export function SignedOutProvider({ children }: PropsWithChildren) {
  const { apiUrl, networkStatus } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() => createApiClient({ apiUrl }));

  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>{children}</ApiContext>
    </QueryClientProvider>
  );
}
