import { QueryClient, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { create } from 'zustand';

import { controlClient } from '../control';

interface ActionStatus {
  readonly message: string;
  readonly isError: boolean;
}

// Separate from the app's client, whose cache and online state belong to the app.
const panelQueryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' } },
});

export const useActionStatusStore = create<ActionStatus>(() => ({
  message: 'Hover over a widget to resize or configure it.',
  isError: false,
}));

/** The control server's reply to `GET url`, fetched again after every action. */
export function useControlValue<Value>(url: string, pollIntervalMs?: number): Value | undefined {
  const fetchValue = async (): Promise<Value> => (await controlClient.get<Value>(url)).data;
  const options = { queryKey: [url], queryFn: fetchValue, refetchInterval: pollIntervalMs };
  return useQuery(options, panelQueryClient).data;
}

/** Runs `action` and reports `successMessage`, or the failure, on the panel's status line. */
export async function runAction(
  successMessage: string,
  action: () => Promise<unknown>,
): Promise<void> {
  useActionStatusStore.setState({ message: 'Working…', isError: false });
  try {
    await action();
    useActionStatusStore.setState({ message: successMessage, isError: false });
  } catch (error) {
    const serverMessage = isAxiosError<{ message?: string }>(error) && error.response?.data.message;
    useActionStatusStore.setState({ message: serverMessage || String(error), isError: true });
  }
  await panelQueryClient.invalidateQueries();
}
