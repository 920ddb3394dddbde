import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createControlClient } from '../../controlClient.mjs';

const MAIL_REFRESH_INTERVAL_MS = 3000;

export const control = createControlClient('/control');

// The panel is a device of its own, so it still works while the phone is offline.
async function fetchChargers() {
  const response = await fetch('/api/panel/chargers');
  if (!response.ok) {
    throw new Error(`GET /chargers responded ${response.status}`);
  }
  return (await response.json()).chargers;
}

export function useChargers() {
  return useQuery({ queryKey: ['chargers'], queryFn: fetchChargers }).data ?? [];
}

export function useServerState() {
  return useQuery({ queryKey: ['state'], queryFn: control.getState }).data;
}

export function useMail() {
  const query = useQuery({
    queryKey: ['mail'],
    queryFn: control.listMail,
    refetchInterval: MAIL_REFRESH_INTERVAL_MS,
  });
  return query.data ?? [];
}

/** A mutation whose `mutate` takes the function to run, and which then reloads the panel's data. */
export function useCommand() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: runCommand => runCommand(),
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
