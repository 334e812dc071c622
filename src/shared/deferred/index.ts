import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createElement,
  useEffect,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';

type Code = typeof import('@/deferred');

/** The names of the deferred components that can be given these props. */
export type DeferredName<Props = never> = {
  [Name in keyof Code]: Code[Name] extends (props: Props) => ReactNode ? Name : never;
}[keyof Code];

let loaded: Code | undefined;

export async function loadDeferred(): Promise<Code> {
  loaded ??= await import('@/deferred');
  return loaded;
}

const FIRST_POST_MS = 2000;

/** Loads the code soon after the first screen has its content, so that no tap has to wait for it. */
export function useLoadAhead(hasContent: boolean): void {
  useEffect(() => {
    if (!hasContent) return undefined;
    // Whatever needs the code will try again, and show a failure.
    const timer = setTimeout(() => loadDeferred().catch(() => undefined), FIRST_POST_MS);
    return () => clearTimeout(timer);
  }, [hasContent]);
}

export function useDeferredCode(): UseQueryResult<Code> {
  return useQuery({
    queryKey: ['deferred-code'],
    queryFn: loadDeferred,
    initialData: loaded,
    staleTime: 'static',
    structuralSharing: false,
    // Offline, the service worker has it.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/**
 * A component of `src/deferred.ts`, which draws nothing until that has loaded. Unlike `React.lazy`,
 * it draws at once if the code is already there, and a failed load is tried again on the next mount.
 */
export function deferred<Name extends DeferredName>(
  name: Name,
): ComponentType<ComponentProps<Code[Name]>> {
  return function Deferred(props) {
    const { data, error } = useDeferredCode();
    if (error) throw error;
    return data ? createElement(data[name] as ComponentType, props as object) : null;
  };
}
