import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevices } from '../../devices/devices-context';

/** What a visitor needs again if the app restarts while they read their mail. */
interface VisitorItems {
  inviteCode: string;
  codeRequest: { email: string; requestedAtMs: number };
}

type ItemState<Value> = [
  /** Undefined while it loads. */
  value: Value | null | undefined,
  setValue: (value: Value | null) => Promise<void>,
];

/** Like `useState`, but stored on the device and shared between screens. */
export function useVisitorItem<Name extends keyof VisitorItems>(
  name: Name,
): ItemState<VisitorItems[Name]> {
  const { storage } = useDevices();
  const queryClient = useQueryClient();
  const key = `visitor/${name}`;

  const { data } = useQuery({
    queryKey: [key],
    async queryFn() {
      const json = await storage.getItem(key);
      return json === null ? null : (JSON.parse(json) as VisitorItems[Name]);
    },
  });

  const setValue = useCallback(
    async (value: VisitorItems[Name] | null) => {
      const json = value === null ? null : JSON.stringify(value);
      await storage.writeItems([[key, json]]);
      queryClient.setQueryData([key], value);
    },
    [key, queryClient, storage],
  );
  return [data, setValue];
}
