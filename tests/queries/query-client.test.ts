import { MutationObserver, onlineManager } from '@tanstack/react-query';

import { createQueryClient } from '@/queries/query-client';
import { api } from '@/services/api';

it('fails a mutation while offline instead of pausing it', async () => {
  const mutation = new MutationObserver(createQueryClient(), { mutationFn: () => api.post('/auth/logout') });
  onlineManager.setOnline(false);

  await expect(mutation.mutate()).rejects.toThrow('needs a connection');
});
