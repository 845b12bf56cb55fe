import { createContext, use } from 'react';

import type { ActionContext } from '@/actions/context';

export const AppContext = createContext<ActionContext | null>(null);

export const useActionContext = (): ActionContext => {
  const context = use(AppContext);
  if (!context)
    throw new Error('useActionContext was called outside AppProviders');
  return context;
};
